import { addDays } from '@campus/domain';
import { expect, onTestFinished, vi } from 'vitest';
import { test } from '../../../../server/test/attendance-fixture';
import { saveDailyTotals, tapTahlil } from '../../../test/tasbih-helpers';
import { startTestPhone } from '../../../test/test-phone';
import { readStreakDayCount } from './daily-total-repository';
import { openTasbihStore } from './tasbih-store';

const openStore = (phone) => openTasbihStore(phone.scope, phone.device.clock);

async function readTodayCounts(phone) {
  const store = await openStore(phone);
  await store.reloadCounts();
  return store.state.getState().today.counts;
}

test('20 taps on one offline phone and 13 on another give 33 on both', async ({ campus, student }) => {
  const phones = [await startTestPhone(campus, student), await startTestPhone(campus, student)];
  for (const phone of phones) phone.device.setConditions({ isOnline: false });
  await tapTahlil(await openStore(phones[0]), 20);
  await tapTahlil(await openStore(phones[1]), 13);

  for (const phone of phones) phone.device.setConditions({ isOnline: true });
  for (const phone of phones) await phone.scope.sync.uploadNow();
  for (const phone of phones) await phone.scope.sync.synchronize();

  expect(await Promise.all(phones.map(readTodayCounts))).toEqual([{ tahlil: 33 }, { tahlil: 33 }]);
});

test('1,000 taps between two uploads take one request', async ({ campus, student }) => {
  const phone = await startTestPhone(campus, student);
  phone.device.setTime('2027-01-11T08:10');
  phone.requests.length = 0;
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  await tapTahlil(await openStore(phone), 1000);
  vi.useRealTimers();

  await phone.scope.sync.uploadNow();

  expect(phone.requests).toEqual(['PUT /tasbih/2027-01-11']);
});

test('a guest’s taps reach the account after sign-in', async ({ campus, student }) => {
  const phone = await startTestPhone(campus);
  await phone.runtime.accounts.continueAsGuest();
  await tapTahlil(await openStore(phone), 7);

  await phone.signIn(student);

  expect(await readTodayCounts(await startTestPhone(campus, student))).toEqual({ tahlil: 7 });
});

test('a new phone restores the streak', async ({ campus, student }) => {
  const { scope } = await startTestPhone(campus, student);
  for (let index = 0; index < 10; index++)
    await saveDailyTotals(scope, { [addDays('2027-01-11', -index)]: 33 }, 33);
  await scope.sync.uploadNow();

  const newPhone = await startTestPhone(campus, student);

  expect(await readStreakDayCount(newPhone.scope.database, '2027-01-11')).toBe(10);
});
