import { expect, test } from 'vitest';
import { computeTargetPercent, DAILY_TARGET_ID, findReachedTargetId } from './dhikr-targets.ts';

test.each([
  [0, 33, 0],
  [29, 100, 29],
  [999, 1000, 99],
  [33, 33, 100],
  [50, 33, 100],
])('%i of %i is %i percent', (count, targetCount, expectedPercent) => {
  expect(computeTargetPercent(count, targetCount)).toBe(expectedPercent);
});

test.each([
  [{ tahlil: 9 }, null],
  [{ tahlil: 10 }, 'tahlil'],
  [{ tahlil: 11 }, null],
  [{ tahlil: 3, salawat: 30 }, DAILY_TARGET_ID],
  [{ tahlil: 4, salawat: 30 }, null],
])('a tap on tahlil that results in %o reaches the target %s', (counts, expectedTargetId) => {
  const targets = { dailyTotal: 33, perDhikr: { tahlil: 10, salawat: 30 } };

  expect(findReachedTargetId(targets, counts, 'tahlil')).toBe(expectedTargetId);
});
