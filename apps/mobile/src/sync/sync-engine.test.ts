import { expect } from 'vitest';
import { test } from '../../../server/test/attendance-fixture';
import { queueCheckIn } from '../../test/queue-check-in';
import { startTestPhone } from '../../test/test-phone';
import { ODOMETER_READING } from '../features/motorcycle/motorcycle-record-kinds';
import { findRecord, listRecords } from './record-repository';

const READING = { odometerKm: 1000, date: '2027-01-11' };

test('a new phone restores more than one page of records', async ({ campus, student }) => {
  const { scope } = await startTestPhone(campus, student);
  for (let index = 0; index < 1050; index++)
    await scope.records.saveRecord(ODOMETER_READING, `id-${index}`, READING);
  await scope.sync.uploadNow();

  const newPhone = await startTestPhone(campus, student);

  expect(await listRecords(newPhone.scope.database, ODOMETER_READING)).toHaveLength(1050);
});

test('a later edit on another phone does not recreate a deleted record', async ({ campus, student }) => {
  const [deletingPhone, editingPhone] = [
    await startTestPhone(campus, student),
    await startTestPhone(campus, student),
  ];
  await deletingPhone.scope.records.deleteRecord(ODOMETER_READING, 'current');
  await deletingPhone.scope.sync.synchronize();

  await editingPhone.scope.records.saveRecord(ODOMETER_READING, 'current', READING);
  await editingPhone.scope.sync.synchronize();

  expect(await findRecord(editingPhone.scope.database, ODOMETER_READING, 'current')).toBeNull();
});

test('uploads a check-in before an older personal record', async ({ campus, student, session }) => {
  const phone = await startTestPhone(campus, student);
  phone.device.setConditions({ isOnline: false });
  await phone.scope.records.saveRecord(ODOMETER_READING, 'current', READING);
  await queueCheckIn(phone, session);
  phone.requests.length = 0;

  phone.device.setConditions({ isOnline: true });
  await phone.scope.sync.uploadNow();

  const uploads = phone.requests.filter((request) => request !== 'POST /analytics/events');
  expect(uploads.slice(0, 2)).toEqual(['POST /checkins', 'POST /sync/records']);
});
