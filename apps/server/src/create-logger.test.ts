import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../test/campus-fixture.ts';
import { createLogger } from './create-logger.ts';

function logError(error) {
  const lines = [];
  createLogger('info', { write: (line) => lines.push(line) }).error({ err: error }, 'failed');
  return lines.join('');
}

test('logs the type, message, stack and cause of an error', () => {
  const line = logError(new TypeError('outer', { cause: new Error('inner') }));

  expect(JSON.parse(line).err).toMatchObject({
    type: 'TypeError',
    message: 'outer',
    stack: expect.arrayContaining([expect.stringContaining('create-logger.test.ts')]),
    cause: { message: 'inner' },
  });
});

test.for([
  ['detail', '23502', sql`insert into areas (lat) values (${-6.89964})`],
  ['message', '22P02', sql`select ${-6.89964}::integer`],
])(
  'omits the value that the %s of PostgreSQL error %s quotes',
  async ([property, code, query], { campus }) => {
    const cause = await query.execute(campus.database).catch((error) => error);

    const line = logError(new Error('query failed', { cause }));

    expect(cause[property]).toContain('-6.89964');
    expect(line).not.toContain('-6.89964');
    expect(JSON.parse(line).err.cause.code).toBe(code);
  },
);
