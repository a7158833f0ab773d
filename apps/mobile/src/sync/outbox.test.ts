import { expect, test } from 'vitest';
import { createMemorySqlite } from '../../test/fakes/memory-storage';
import { RequestError, SERVER_UNREACHABLE } from '../api/request-error';
import { openLocalDatabase } from '../database/open-local-database';
import { drainOutbox } from './outbox';
import { enqueueUpload } from './outbox-repository';

const UNREACHABLE = new RequestError({ code: SERVER_UNREACHABLE, message: '' }, null);
const REFUSED = new RequestError({ code: 'invalid_request', message: '' }, 400);

async function createOutbox(recordIds) {
  const database = await openLocalDatabase(createMemorySqlite(), 'test');
  for (const recordId of recordIds) await enqueueUpload(database, 'note', recordId);
  const uploads = [];

  function drainWith(onUpload, maxBatchSize = 10) {
    async function uploadRecords(_context, ids, timeoutMs) {
      uploads.push({ ids, timeoutMs });
      await onUpload(ids);
    }
    return drainOutbox({ database, notifyChange: () => undefined }, [
      { kind: 'note', maxBatchSize, uploadRecords },
    ]);
  }

  return {
    database,
    uploads,
    drainWith,
    listEntries: () => database.selectFrom('outboxEntries').select(['recordId', 'errorCode']).execute(),
  };
}

test('repeated edits of a record take one upload', async () => {
  const outbox = await createOutbox(['a', 'a', 'a']);

  await outbox.drainWith(() => undefined);

  expect(outbox.uploads).toMatchObject([{ ids: ['a'] }]);
});

test('an edit made during its record’s upload stays queued', async () => {
  const outbox = await createOutbox(['a']);

  await outbox.drainWith(() => enqueueUpload(outbox.database, 'note', 'a'));

  expect(await outbox.listEntries()).toEqual([{ recordId: 'a', errorCode: null }]);
});

test('only the invalid record of a refused batch is marked as refused', async () => {
  const outbox = await createOutbox(['a', 'invalid', 'b']);

  await outbox.drainWith((ids) => ids.includes('invalid') && Promise.reject(REFUSED));

  expect(await outbox.listEntries()).toEqual([{ recordId: 'invalid', errorCode: 'invalid_request' }]);
});

test('an entry that always fails does not block the next one', async () => {
  const outbox = await createOutbox(['failing', 'a']);
  const failOneRecord = ([id]) => id === 'failing' && Promise.reject(UNREACHABLE);

  await outbox.drainWith(failOneRecord, 1);
  await outbox.drainWith(failOneRecord, 1);

  expect(await outbox.listEntries()).toEqual([{ recordId: 'failing', errorCode: null }]);
});

test('a retry gets 90 s instead of 10 s', async () => {
  const outbox = await createOutbox(['a']);

  await outbox.drainWith(() => Promise.reject(UNREACHABLE));
  await outbox.drainWith(() => undefined);

  expect(outbox.uploads.map((upload) => upload.timeoutMs)).toEqual([10_000, 90_000]);
});

test('a rolled-back transaction leaves no entry and keeps a concurrent write', async () => {
  const { database, listEntries } = await createOutbox([]);

  const failingTransaction = database.transaction().execute(async (transaction) => {
    await enqueueUpload(transaction, 'note', 'rolled-back');
    throw new Error('disk full');
  });
  await Promise.allSettled([failingTransaction, enqueueUpload(database, 'note', 'concurrent')]);

  expect(await listEntries()).toMatchObject([{ recordId: 'concurrent' }]);
});
