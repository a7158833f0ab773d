import { open, type Scalar } from '@op-engineering/op-sqlite';
import type { SqliteService } from '../src/device/storage-services';
import { USER_DATA_DIRECTORY_NAME } from './user-data-directory';

export function createSqliteAdapter(): SqliteService {
  return {
    async openDatabase(name) {
      const database = open({ name, location: USER_DATA_DIRECTORY_NAME });
      return {
        execute: async (sql, parameters) => (await database.execute(sql, parameters as Scalar[])).rows,
        close: () => database.close(),
      };
    },
    deleteDatabase: async (name) => open({ name, location: USER_DATA_DIRECTORY_NAME }).delete(),
  };
}
