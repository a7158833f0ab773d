import { HOUR_MS } from '@campus/domain';
import { expect } from 'vitest';
import { test } from '../../../test/attendance-fixture.ts';
import { createCheckIn } from '../../../test/factories/attendance-factories.ts';
import { PHOTO_COLUMNS } from './photo-columns.ts';
import { deleteUnreferencedPhotos, storePhoto } from './photo-service.ts';

test.for([
  [23, 1],
  [25, 0],
])('after %d hours, %d unreferenced photos remain', async ([hourCount, expectedCount], { campus }) => {
  await storePhoto(campus.context, Buffer.from('jpeg'));
  campus.clock.advanceTime(hourCount * HOUR_MS);

  await deleteUnreferencedPhotos(campus.context);

  expect(campus.photoStore.listKeys()).toHaveLength(expectedCount);
});

test('keeps the photo and thumbnail of a check-in', async ({ campus, student, session }) => {
  const { id } = await createCheckIn(campus, student, session);
  await campus.request(student, 'GET', `/checkins/${id}/thumbnail`);
  campus.clock.advanceTime(25 * HOUR_MS);

  await deleteUnreferencedPhotos(campus.context);

  expect(campus.photoStore.listKeys()).toHaveLength(2);
});

test('keeps a file whose name the server did not generate', async ({ campus }) => {
  await campus.photoStore.writePhoto('backup.sql', Buffer.from('sql'));
  campus.clock.advanceTime(25 * HOUR_MS);

  await deleteUnreferencedPhotos(campus.context);

  expect(campus.photoStore.listKeys()).toEqual(['backup.sql']);
});

test('PHOTO_COLUMNS lists every column that holds a photo key', async ({ campus }) => {
  const tables = await campus.database.introspection.getTables();

  const schemaColumns = tables.flatMap((table) =>
    table.columns
      .filter(({ name }) => /(photo|thumbnail|image)_key$/.test(name))
      .map(({ name }) => `${table.name}.${name}`),
  );

  expect(PHOTO_COLUMNS.map(({ table, keyColumn }) => `${table}.${keyColumn}`).sort()).toEqual(
    schemaColumns.sort(),
  );
});
