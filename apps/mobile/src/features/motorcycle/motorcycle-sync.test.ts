import { expect } from 'vitest';
import { test } from '../../../../server/test/attendance-fixture';
import { startTestPhone } from '../../../test/test-phone';
import { findRecord } from '../../sync/record-repository';
import { SERVICE_NOTE } from './motorcycle-record-kinds';

const NOTE = {
  topicId: 'oil',
  text: 'é'.repeat(1000),
  odometerKm: null,
  date: '2027-01-11',
  isCompletedService: true,
};

test('a new phone restores a service note of the maximum length', async ({ campus, student }) => {
  const { scope } = await startTestPhone(campus, student);
  await scope.records.saveRecord(SERVICE_NOTE, 'note-1', NOTE);
  await scope.sync.uploadNow();

  const newPhone = await startTestPhone(campus, student);

  expect(await findRecord(newPhone.scope.database, SERVICE_NOTE, 'note-1')).toEqual(NOTE);
});
