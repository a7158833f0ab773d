import { expect, test } from 'vitest';
import { buildOverrides } from '../../test/prayer-fixtures.ts';
import { resolveRamadanPeriod } from './ramadan-period.ts';

test.each([
  ['uses estimates without overrides', {}, '2027-02-08 estimate', '2027-03-08 estimate'],
  [
    'moves the estimated last day after a later announced first day',
    { announced: { firstDay: '2027-02-09' } },
    '2027-02-09 announced',
    '2027-03-09 estimate',
  ],
  [
    'applies an announced last day alone',
    { announced: { lastDay: '2027-03-09' } },
    '2027-02-08 estimate',
    '2027-03-09 announced',
  ],
  [
    'prefers a personal date to the announced one',
    { announced: { firstDay: '2027-02-09', lastDay: '2027-03-09' }, personal: { firstDay: '2027-02-08' } },
    '2027-02-08 personal',
    '2027-03-09 announced',
  ],
  [
    'moves an announced last day that would be day 31 of a personal month',
    { announced: { firstDay: '2027-02-09', lastDay: '2027-03-10' }, personal: { firstDay: '2027-02-08' } },
    '2027-02-08 personal',
    '2027-03-09 estimate',
  ],
  [
    'moves an announced first day that would leave a personal month 28 days',
    { announced: { firstDay: '2027-02-09' }, personal: { lastDay: '2027-03-08' } },
    '2027-02-08 estimate',
    '2027-03-08 personal',
  ],
])('%s', (_, overrides, expectedFirstDay, expectedLastDay) => {
  const { firstDay, lastDay } = resolveRamadanPeriod(buildOverrides(overrides), 1448);

  expect([firstDay, lastDay].map(({ date, source }) => `${date} ${source}`)).toEqual([
    expectedFirstDay,
    expectedLastDay,
  ]);
});
