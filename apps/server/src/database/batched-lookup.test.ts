import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { test } from '../../test/campus-fixture.ts';
import { createUser } from '../../test/factories/user-factories.ts';
import { prepareBatchedLookup } from './batched-lookup.ts';

const findFullName = prepareBatchedLookup('find_full_name', (database, bindId) =>
  database.selectFrom('users').select('fullName').where('id', '=', bindId('userId')),
);

test('gives each concurrent call its own row', async ({ campus }) => {
  const siti = await createUser(campus, { fullName: 'Siti' });
  const budi = await createUser(campus, { fullName: 'Budi' });
  const userIds = [budi.id, randomUUID(), siti.id, budi.id];

  const rows = await Promise.all(userIds.map((userId) => findFullName(campus.database, { userId })));

  expect(rows).toEqual([{ fullName: 'Budi' }, undefined, { fullName: 'Siti' }, { fullName: 'Budi' }]);
});

test('sends one query for concurrent calls', async ({ campus }) => {
  const executeQuery = vi.spyOn(campus.database, 'executeQuery');

  await Promise.all([randomUUID(), randomUUID()].map((userId) => findFullName(campus.database, { userId })));

  expect(executeQuery).toHaveBeenCalledTimes(1);
});

test('reads the current row in a later call', async ({ campus }) => {
  const { id: userId } = await createUser(campus, { fullName: 'Siti' });
  await findFullName(campus.database, { userId });

  await campus.database.updateTable('users').set({ fullName: 'Siti Aminah' }).execute();

  expect(await findFullName(campus.database, { userId })).toEqual({ fullName: 'Siti Aminah' });
});
