import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './schema.ts';

// Kysely passes only the SQL text to the pool, so a leading comment carries the statement's name.
const STATEMENT_NAME_PATTERN = /^\/\* prepared: (\w+) \*\//;

class Placeholder<Input> {
  readonly key: keyof Input;

  constructor(key: keyof Input) {
    this.key = key;
  }
}

type ParameterBinder<Input> = <Key extends keyof Input>(key: Key) => RawBuilder<Input[Key]>;
type PreparedQuery<Input, Row> = (database: Database, input: Input) => Promise<Row[]>;

/** Returns undefined unless `sqlText` comes from `prepareQuery`. */
export function getStatementName(sqlText: string): string | undefined {
  return STATEMENT_NAME_PATTERN.exec(sqlText)?.[1];
}

/**
 * Returns a function that resolves to the query's rows. Kysely compiles the query once, and PostgreSQL
 * prepares it once for each connection. In `buildQuery`, `bind(key)` stands for `input[key]` of each call.
 */
export function prepareQuery<Input, Row>(
  name: string,
  buildQuery: (database: Database, bind: ParameterBinder<Input>) => CompiledQuery<Row>,
): PreparedQuery<Input, Row> {
  const bind: ParameterBinder<Input> = (key) => sql`${new Placeholder<Input>(key)}`;
  let compiledQuery: CompiledQuery<Row> | undefined;

  function compileQuery(database: Database): CompiledQuery<Row> {
    const query = buildQuery(database, bind);
    return { ...query, sql: `/* prepared: ${name} */ ${query.sql}` };
  }

  return async (database, input) => {
    compiledQuery ??= compileQuery(database);
    const parameters = compiledQuery.parameters.map((parameter) =>
      parameter instanceof Placeholder ? input[parameter.key as keyof Input] : parameter,
    );
    const { rows } = await database.executeQuery<Row>({ ...compiledQuery, parameters });
    return rows;
  };
}
