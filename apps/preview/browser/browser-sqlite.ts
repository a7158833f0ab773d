import type { SqliteService } from '@campus/mobile/src/device/storage-services';
import { createStore, del, get, set } from 'idb-keyval';
import initSqlJs, { type SqlValue } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

const WRITE_STATEMENT_PATTERN = /^\s*(insert|replace|update|delete|commit|with)/i;

/** sql.js in memory, copied to IndexedDB after each committed write so that the data survives a reload. */
export function createBrowserSqlite(): SqliteService {
  const store = createStore('databases', 'databases');
  return {
    async openDatabase(name) {
      const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
      const database = new Database(await get<Uint8Array>(name, store));
      let isInTransaction = false;
      return {
        async execute(sql, parameters) {
          const [result] = database.exec(sql, parameters as SqlValue[]);
          if (sql.startsWith('begin')) isInTransaction = true;
          if (sql === 'commit' || sql === 'rollback') isInTransaction = false;
          if (!isInTransaction && WRITE_STATEMENT_PATTERN.test(sql)) {
            await set(name, database.export(), store);
            // export() reopens the database, which resets its pragmas.
            database.run('pragma foreign_keys = on');
          }
          return (
            result?.values.map((row) =>
              Object.fromEntries(result.columns.map((column, index) => [column, row[index]])),
            ) ?? []
          );
        },
        close: () => database.close(),
      };
    },
    deleteDatabase: (name) => del(name, store),
  };
}
