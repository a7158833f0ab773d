import { expect, test } from 'vitest';
import { buildLine, buildPoint } from '../../test/run-factories.ts';
import { computeFastestSeconds, computeSplits, createRunTimeline } from './run-splits.ts';

test('splits 2,400 m into two kilometres and a remainder', () => {
  const timeline = createRunTimeline([[buildPoint(0, 0), buildPoint(1500, 450), buildPoint(2400, 810)]]);

  expect(computeSplits(timeline)).toEqual([
    { distanceM: 1000, movingSeconds: expect.closeTo(300) },
    { distanceM: 1000, movingSeconds: expect.closeTo(350) },
    { distanceM: 400, movingSeconds: expect.closeTo(160) },
  ]);
});

test('omits a remainder under 50 m', () => {
  expect(computeSplits(createRunTimeline([buildLine(0, 1044)]))).toHaveLength(1);
});

test('excludes a pause from its split', () => {
  const timeline = createRunTimeline([
    [buildPoint(0, 0), buildPoint(500, 150)],
    [buildPoint(700, 600), buildPoint(1200, 750)],
  ]);

  expect(computeSplits(timeline)).toEqual([{ distanceM: 1000, movingSeconds: 300 }]);
});

test('finds a fastest kilometre that spans two splits', () => {
  const timeline = createRunTimeline([
    [buildPoint(0, 0), buildPoint(500, 200), buildPoint(1500, 440), buildPoint(2000, 640)],
  ]);

  expect(computeFastestSeconds(timeline, 1000)).toBeCloseTo(240);
});

test('finds a fastest kilometre that starts between two points', () => {
  const timeline = createRunTimeline([[buildPoint(0, 0), buildPoint(1000, 400), buildPoint(1500, 500)]]);

  expect(computeFastestSeconds(timeline, 1000)).toBeCloseTo(300);
});

test('a run of 4,998 m has no fastest 5 km', () => {
  expect(computeFastestSeconds(createRunTimeline([buildLine(0, 4998)]), 5000)).toBeNull();
});
