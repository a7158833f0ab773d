import type { Run, RunPoint } from './run-records.ts';
import { getRunSegments } from './run-segments.ts';

function formatTrackPoint({ lat, lng, t }: RunPoint): string {
  // toFixed avoids exponent notation, which xsd:decimal does not allow.
  return `      <trkpt lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}"><time>${new Date(t).toISOString()}</time></trkpt>`;
}

/** Formats a GPX 1.1 document with one `trkseg` for each segment. */
export function formatGpx(run: Run): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Campus" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <metadata><time>${new Date(run.startedAt).toISOString()}</time></metadata>`,
    '  <trk>',
    '    <type>running</type>',
    ...getRunSegments(run).flatMap((segment) => [
      '    <trkseg>',
      ...segment.map(formatTrackPoint),
      '    </trkseg>',
    ]),
    '  </trk>',
    '</gpx>',
    '',
  ].join('\n');
}
