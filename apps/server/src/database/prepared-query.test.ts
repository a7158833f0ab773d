import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../test/campus-fixture.ts';
import { prepareQuery } from './prepared-query.ts';

const computeSum = prepareQuery('compute_sum', (database, bind) =>
  database.selectNoFrom(sql`${bind('addend')}::integer + ${10}::integer`.as('sum')).compile(),
);

test('binds the input of each call beside a constant parameter', async ({ campus }) => {
  const rows = [
    await computeSum(campus.database, { addend: 1 }),
    await computeSum(campus.database, { addend: 2 }),
  ];

  expect(rows.flat()).toEqual([{ sum: 11 }, { sum: 12 }]);
});

test('keeps the statement prepared on its connection', async ({ campus }) => {
  const { rows } = await campus.database.connection().execute(async (connection) => {
    await computeSum(connection, { addend: 1 });
    return sql`select name from pg_prepared_statements`.execute(connection);
  });

  expect(rows).toEqual([{ name: 'compute_sum' }]);
});
