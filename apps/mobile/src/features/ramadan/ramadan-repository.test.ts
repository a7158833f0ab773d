import { expect } from 'vitest';
import { test } from '../../../../server/test/attendance-fixture';
import { startTestPhone } from '../../../test/test-phone';
import { readRamadanLog, updateRamadanDay } from './ramadan-repository';

test('an entry written offline is restored on a new phone', async ({ campus, student }) => {
  const { device, scope } = await startTestPhone(campus, student);
  device.setConditions({ isOnline: false });
  await updateRamadanDay(scope.records, '2027-02-08', () => ({ fast: 'missed', juzCount: 0.75 }));
  device.setConditions({ isOnline: true });
  await scope.sync.uploadNow();

  const newPhone = await startTestPhone(campus, student);

  expect(await readRamadanLog(newPhone.scope.database)).toMatchObject({
    '2027-02-08': { fast: 'missed', juzCount: 0.75 },
  });
});

test('parallel updates of one day all apply', async ({ campus, student }) => {
  const { scope } = await startTestPhone(campus, student);
  const addJuz = () =>
    updateRamadanDay(scope.records, '2027-02-08', ({ juzCount }) => ({ juzCount: juzCount + 1 }));

  await Promise.all([addJuz(), addJuz(), addJuz()]);

  expect((await readRamadanLog(scope.database))['2027-02-08'].juzCount).toBe(3);
});
