import { expect, test } from 'vitest';
import { buildOverrides } from '../../test/prayer-fixtures.ts';
import { computeRamadanTotals, countFastsToMakeUp, EMPTY_RAMADAN_DAY } from './ramadan-log.ts';
import { resolveRamadanPeriod } from './ramadan-period.ts';

const MISSED_DAY = { ...EMPTY_RAMADAN_DAY, fast: 'missed' };

test.each([
  ['the eve of Ramadan', '2027-02-07', { fastedCount: 0, tarawihCount: 1, juzCount: 1.25 }],
  ['the first day', '2027-02-08', { fastedCount: 1, tarawihCount: 1, juzCount: 1.25 }],
  ['the last day', '2027-03-08', { fastedCount: 1, tarawihCount: 0, juzCount: 1.25 }],
  ['a day of the previous Ramadan', '2026-02-25', { fastedCount: 0, tarawihCount: 0, juzCount: 0 }],
])('totals a full entry on %s', (_, date, expectedTotals) => {
  const log = { [date]: { ...EMPTY_RAMADAN_DAY, fast: 'fasted', hasPrayedTarawih: true, juzCount: 1.25 } };

  expect(computeRamadanTotals(log, resolveRamadanPeriod(buildOverrides(), 1448))).toEqual(expectedTotals);
});

test('counts the missed fasts of every year', () => {
  expect(countFastsToMakeUp({ '2026-02-25': MISSED_DAY, '2027-02-10': MISSED_DAY }, buildOverrides())).toBe(
    2,
  );
});

test('does not count a fast that is made up', () => {
  expect(
    countFastsToMakeUp({ '2027-02-10': { ...MISSED_DAY, madeUpOn: '2027-04-01' } }, buildOverrides()),
  ).toBe(0);
});

test('does not count a missed fast on a date that was announced to precede Ramadan', () => {
  const overrides = buildOverrides({ announced: { firstDay: '2027-02-09' } });

  expect(countFastsToMakeUp({ '2027-02-08': MISSED_DAY }, overrides)).toBe(0);
});
