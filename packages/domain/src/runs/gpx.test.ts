import { expect, test } from 'vitest';
import { buildLine, buildRun } from '../../test/run-factories.ts';
import { formatGpx } from './gpx.ts';

test('writes one trkseg for each segment', () => {
  const run = buildRun({ segments: [buildLine(0, 60), buildLine(260, 320, { startSeconds: 120 })] });

  expect(formatGpx(run).match(/<trkseg>/g)).toHaveLength(2);
});

test('writes a point with decimal coordinates and a UTC time', () => {
  const point = { lat: 1e-7, lng: 109.3222, t: Date.parse('2027-01-11T08:10:00+07:00'), acc: 5 };

  expect(formatGpx(buildRun({ segments: [[point]] }))).toContain(
    '<trkpt lat="0.0000001" lon="109.3222000"><time>2027-01-11T01:10:00.000Z</time></trkpt>',
  );
});
