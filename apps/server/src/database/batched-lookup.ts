import { setImmediate } from 'node:timers/promises';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { prepareQuery } from './prepared-query.ts';
import type { Database } from './schema.ts';

type Lookup<Key extends string, Row> = (
  database: Database,
  ids: Record<Key, string>,
) => Promise<Row | undefined>;

interface Batch<Row> {
  inputs: object[];
  rowsByIndex: Promise<Map<number, Row>>;
}

/**
 * Prepares a query that finds at most one row by UUIDs. In `buildQuery`, `bindId(key)` stands for `ids[key]`.
 * The calls of one event loop iteration share a round trip, which starts after all of them.
 * Validate `ids` first, because a malformed UUID fails every call of its batch.
 */
export function prepareBatchedLookup<Key extends string, Row>(
  name: string,
  buildQuery: (database: Database, bindId: (key: Key) => RawBuilder<string>) => Expression<Row>,
): Lookup<Key, Row> {
  const bindId = (key: Key): RawBuilder<string> => sql`(input.value ->> ${sql.lit(key)})::uuid`;
  const selectRows = prepareQuery<{ inputsJson: string }, Row & { inputIndex: number }>(
    name,
    (database, bind) =>
      // The limit keeps PostgreSQL from turning the index lookups into a join of whole tables.
      sql<Row & { inputIndex: number }>`
      select input.ordinality - 1 as input_index, result.*
      from jsonb_array_elements(${bind('inputsJson')}) with ordinality as input,
        lateral (${buildQuery(database, bindId)} limit 1) as result
    `.compile(database),
  );
  const openBatches = new WeakMap<Database, Batch<Row>>();

  async function executeBatch(database: Database, inputs: object[]): Promise<Map<number, Row>> {
    openBatches.delete(database);
    const rows = await selectRows(database, { inputsJson: JSON.stringify(inputs) });
    return new Map(rows.map(({ inputIndex, ...row }) => [inputIndex, row as Row]));
  }

  function openBatch(database: Database): Batch<Row> {
    const inputs: object[] = [];
    const batch = { inputs, rowsByIndex: setImmediate().then(() => executeBatch(database, inputs)) };
    openBatches.set(database, batch);
    return batch;
  }

  return async (database, ids) => {
    const { inputs, rowsByIndex } = openBatches.get(database) ?? openBatch(database);
    const inputIndex = inputs.push(ids) - 1;
    return (await rowsByIndex).get(inputIndex);
  };
}
