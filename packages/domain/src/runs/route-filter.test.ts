import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildLine, buildPoint } from '../../test/run-factories.ts';
import { computeRunDistanceM, filterRunPoints, INITIAL_ROUTE_FILTER } from './route-filter.ts';

test.each([3.4, 4.4, 5.4, 5.6])('measures 1,000 m in steps of %d m within 10 m', (stepM) => {
  const distanceM = computeRunDistanceM([buildLine(0, 1000, { stepM })]);

  expect(Math.abs(distanceM - 1000)).toBeLessThan(10);
});

test.each([
  ['no segment', [], 0],
  ['an empty segment', [[]], 0],
  [
    '60 m, a pause over 200 m, then 60 m',
    [buildLine(0, 60), buildLine(260, 320, { startSeconds: 120 })],
    120,
  ],
  ['60 m with one fix at (0, 0)', [buildLine(0, 60).with(5, buildPoint(30, 10, { lat: 0, lng: 0 }))], 60],
  [
    'an unordered batch with a duplicate',
    [[0, 6, 18, 12, 18, 24].map((positionM) => buildPoint(positionM, positionM / 3))],
    24,
  ],
  [
    '60 m, no fix over 300 m, then 60 m',
    [[...buildLine(0, 60), ...buildLine(360, 420, { startSeconds: 120 })]],
    420,
  ],
  ['a last step that is too early to be sampled', [[...buildLine(0, 60), buildPoint(64, 21)]], 64],
])('measures %s', (_description, segments, expectedM) => {
  expect(computeRunDistanceM(segments)).toBeCloseTo(expectedM, 0);
});

test('loses less than the minimum step of 3 m on a walk at 1 m/s', () => {
  expect(computeRunDistanceM([buildLine(0, 300, { stepM: 1, stepSeconds: 1 })])).toBeGreaterThan(297);
});

test('recovers at the third fix after a first fix that is 5 km off', () => {
  const points = [buildPoint(5000, 0), ...buildLine(0, 600, { startSeconds: 2 })];

  expect(computeRunDistanceM([points])).toBeCloseTo(588, 0);
});

test('adds under 20 m in 5 minutes of fixes that alternate between 0 and 4 m', () => {
  const points = Array.from({ length: 150 }, (_, index) => buildPoint((index % 2) * 4, index * 2));

  expect(computeRunDistanceM([points])).toBeLessThan(20);
});

test('rejects an outlier after a long standstill', () => {
  const standstill = Array.from({ length: 150 }, (_, index) => buildPoint(0, index * 2));

  expect(computeRunDistanceM([[...standstill, buildPoint(400, 300), buildPoint(0, 302)]])).toBe(0);
});

test.each([
  { stepM: 6, stepSeconds: 2, acc: 30, isKept: true },
  { stepM: 6, stepSeconds: 2, acc: 31, isKept: false },
  { stepM: 3, stepSeconds: 2, acc: 5, isKept: true },
  { stepM: 2.9, stepSeconds: 2, acc: 5, isKept: false },
  { stepM: 24, stepSeconds: 2, acc: 5, isKept: true },
  { stepM: 25, stepSeconds: 2, acc: 5, isKept: false },
  { stepM: 5, stepSeconds: 1, acc: 5, isKept: true },
  { stepM: 4.9, stepSeconds: 1, acc: 5, isKept: false },
])(
  'a step of $stepM m in $stepSeconds s with accuracy $acc m is kept: $isKept',
  ({ stepM, stepSeconds, acc, isKept }) => {
    const { filter } = filterRunPoints(INITIAL_ROUTE_FILTER, buildLine(0, 60));

    const { keptPoints } = filterRunPoints(filter, [buildPoint(60 + stepM, 20 + stepSeconds, { acc })]);

    expect(keptPoints).toHaveLength(isKept ? 1 : 0);
  },
);

test('holds only the last 10 s after four hours', () => {
  const { filter } = filterRunPoints(
    INITIAL_ROUTE_FILTER,
    buildLine(0, 43_200, { stepM: 3, stepSeconds: 1 }),
  );

  expect(filter.recentPoints).toHaveLength(11);
});

test('keeps the same points wherever the input is divided into batches', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(40), { minLength: 30 }), fc.nat(30), (positionsM, splitIndex) => {
      const points = positionsM.map((positionM, index) => buildPoint(positionM, index));

      const first = filterRunPoints(INITIAL_ROUTE_FILTER, points.slice(0, splitIndex));
      const second = filterRunPoints(first.filter, points.slice(splitIndex));

      expect([...first.keptPoints, ...second.keptPoints]).toEqual(
        filterRunPoints(INITIAL_ROUTE_FILTER, points).keptPoints,
      );
    }),
  );
});
