import { open, type Scalar } from '@op-engineering/op-sqlite';
import type { SqliteService } from '../src/device/storage-services';

export function createSqliteAdapter(): SqliteService {
  return {
    async openDatabase(name) {
      const database = open({ name });
      return {
        execute: async (sql, parameters) => (await database.execute(sql, parameters as Scalar[])).rows,
        close: () => database.close(),
      };
    },
    deleteDatabase: async (name) => open({ name }).delete(),
  };
}
