import { getCurrentCount } from '@campus/domain';
import { expect, test } from 'vitest';
import { createTestDevice } from '../../../test/create-test-device';
import { startGuestApp } from '../../../test/start-guest-app';
import { setDatabaseReadOnly, TAHLIL_COUNTER, tapTahlil } from '../../../test/tasbih-helpers';
import { readDayCounts } from './tasbih-repository';
import { openTasbihStore } from './tasbih-store';

async function launchTasbih(device = createTestDevice({ now: '2027-01-11T23:50' })) {
  const scope = await startGuestApp(device);
  const store = await openTasbihStore(scope, device.clock);
  await store.reloadCounts();
  return { device, scope, store };
}

function getCounts(store) {
  const { counters, counts } = store.state.getState().today;
  return { current: getCurrentCount(counters, TAHLIL_COUNTER), today: counts.tahlil ?? 0 };
}

test('a tap is counted before it is written', async () => {
  const { store } = await launchTasbih();

  store.addTap(TAHLIL_COUNTER);

  expect(getCounts(store)).toEqual({ current: 1, today: 1 });
});

test('500 taps remain after the app is killed', async () => {
  const { device, store } = await launchTasbih();
  for (let index = 0; index < 500; index++) {
    store.addTap(TAHLIL_COUNTER);
    await new Promise(setImmediate);
  }

  const relaunched = await launchTasbih(device);

  expect(getCounts(relaunched.store)).toEqual({ current: 500, today: 500 });
});

test('reloads between writes neither lose nor repeat a tap', async () => {
  const { store } = await launchTasbih();

  const totals = [];
  for (let index = 0; index < 5; index++) {
    const reload = store.reloadCounts();
    store.addTap(TAHLIL_COUNTER);
    await reload;
    totals.push(getCounts(store).today);
  }

  expect(totals).toEqual([1, 2, 3, 4, 5]);
});

test('undo lowers the current count and today’s total', async () => {
  const { store } = await launchTasbih();
  await tapTahlil(store, 3);

  store.undoTap('tahlil');

  expect(getCounts(store)).toEqual({ current: 2, today: 2 });
});

test('undo at 0 stays at 0', async () => {
  const { store } = await launchTasbih();

  store.undoTap('tahlil');

  expect(getCounts(store)).toEqual({ current: 0, today: 0 });
});

test('reset at 21 clears the current count and keeps today’s total', async () => {
  const { store } = await launchTasbih();
  await tapTahlil(store, 21);

  store.resetCounter(TAHLIL_COUNTER);

  expect(getCounts(store)).toEqual({ current: 0, today: 21 });
});

test('taps after midnight are stored for the new date', async () => {
  const { device, scope, store } = await launchTasbih();
  await tapTahlil(store, 5);

  device.setTime('2027-01-12T00:01');
  await tapTahlil(store, 2);

  expect(await readDayCounts(scope.database, '2027-01-11')).toEqual({ tahlil: 5 });
  expect(await readDayCounts(scope.database, '2027-01-12')).toEqual({ tahlil: 2 });
});

test.each([
  ['2027-01-12T00:01', 5],
  ['2027-01-12T05:00', 0],
])('after 5 taps at 23:50, the current count at %s is %i', async (time, expectedCount) => {
  const { device, store } = await launchTasbih();
  await tapTahlil(store, 5);

  device.setTime(time);
  await store.reloadCounts();

  expect(getCounts(store)).toEqual({ current: expectedCount, today: 0 });
});

test('a count that was kept at midnight expires when no tap follows', async () => {
  const { device, store } = await launchTasbih();
  await tapTahlil(store, 5);
  device.setTime('2027-01-12T00:01');
  await store.reloadCounts();

  device.setTime('2027-01-12T05:00');
  await store.reloadCounts();

  expect(getCounts(store).current).toBe(0);
});

test('undo just after midnight removes the tap from the previous date', async () => {
  const { device, scope, store } = await launchTasbih();
  await tapTahlil(store, 5);
  device.setTime('2027-01-12T00:01');

  store.undoTap('tahlil');
  await store.saveNow();

  expect(await readDayCounts(scope.database, '2027-01-11')).toEqual({ tahlil: 4 });
});

test('taps add to a date to which the clock returns', async () => {
  const { device, scope, store } = await launchTasbih();
  await tapTahlil(store, 5);
  device.setTime('2027-01-12T00:10');
  await tapTahlil(store, 1);

  device.setTime('2027-01-11T23:15');
  await tapTahlil(store, 2);

  expect(await readDayCounts(scope.database, '2027-01-11')).toEqual({ tahlil: 7 });
});

test('taps whose write failed are stored by the next write', async () => {
  const { scope, store } = await launchTasbih();
  await setDatabaseReadOnly(scope, true);
  await tapTahlil(store, 3);

  await setDatabaseReadOnly(scope, false);
  await tapTahlil(store, 1);

  expect(await readDayCounts(scope.database, '2027-01-11')).toEqual({ tahlil: 4 });
});
