import { expect, test } from 'vitest';
import { formatPace, formatRunTime } from './run-time.ts';

test.each([
  [0, '0:00'],
  [59.6, '1:00'],
  [1810, '30:10'],
  [3605, '1:00:05'],
  [90_000, '25:00:00'],
])('formats %d s as %s', (durationSeconds, expected) => {
  expect(formatRunTime(durationSeconds)).toBe(expected);
});

test.each([
  [0, 0, '–'],
  [49.9, 15, '–'],
  [50, 15, '5:00'],
  [3420, 1188, '5:47'],
])('formats the pace of %d m in %d s as %s', (distanceM, movingSeconds, expected) => {
  expect(formatPace({ distanceM, movingSeconds })).toBe(expected);
});
