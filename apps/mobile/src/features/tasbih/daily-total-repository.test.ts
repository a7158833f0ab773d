import { DAILY_TARGET_ID } from '@campus/domain';
import { expect, test } from 'vitest';
import { startGuestApp } from '../../../test/start-guest-app';
import { saveDailyTotals } from '../../../test/tasbih-helpers';
import { saveTarget } from '../targets/save-target';
import { listWeekTotals, readStreakDayCount } from './daily-total-repository';

const TODAY = '2027-01-02';

test.each([
  [{}, 0],
  [{ '2026-12-31': 33, '2027-01-01': 40, '2027-01-02': 33 }, 3],
  [{ '2026-12-31': 33, '2027-01-01': 33, '2027-01-02': 5 }, 2],
  [{ '2026-12-31': 33, '2027-01-01': 32, '2027-01-02': 33 }, 1],
  [{ '2026-12-30': 33, '2026-12-31': 33 }, 0],
  [{ '2027-01-02': 33, '2027-01-05': 33 }, 1],
])(
  'with a target of 33, the totals %o give a streak of %i on 2 January',
  async (totals, expectedDayCount) => {
    const scope = await startGuestApp();

    await saveDailyTotals(scope, totals, 33);

    expect(await readStreakDayCount(scope.database, TODAY)).toBe(expectedDayCount);
  },
);

test('without a target, each date with a positive total extends the streak', async () => {
  const scope = await startGuestApp();

  await saveDailyTotals(scope, { '2026-12-31': 0, '2027-01-01': 1, '2027-01-02': 1 });

  expect(await readStreakDayCount(scope.database, TODAY)).toBe(2);
});

test('a record that arrives late joins two streaks', async () => {
  const scope = await startGuestApp();
  await saveDailyTotals(scope, { '2026-12-31': 1, '2027-01-02': 1 });

  await saveDailyTotals(scope, { '2027-01-01': 1 });

  expect(await readStreakDayCount(scope.database, TODAY)).toBe(3);
});

test('a raised target applies to today and not to earlier dates', async () => {
  const scope = await startGuestApp();
  await saveDailyTotals(scope, { '2026-12-31': 33, '2027-01-01': 33, '2027-01-02': 33 }, 33);

  await saveTarget(scope, { targetId: DAILY_TARGET_ID, count: 100 }, TODAY);

  expect(await readStreakDayCount(scope.database, TODAY)).toBe(2);
});

test('the week has seven totals, with 0 for a date without counts', async () => {
  const scope = await startGuestApp();
  await saveDailyTotals(scope, { '2026-12-26': 99, '2026-12-27': 10, '2027-01-02': 20 });

  const days = await listWeekTotals(scope.database, TODAY);

  expect(days.map((day) => day.total)).toEqual([10, 0, 0, 0, 0, 0, 20]);
});
