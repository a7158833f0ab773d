import { DatabaseSync } from 'node:sqlite';

/** Databases outlive their connections, as files do, so a second runtime on the same device simulates a restart. */
export function createMemorySqlite() {
  const databases = new Map();
  return {
    listDatabaseNames: () => [...databases.keys()],
    async openDatabase(name) {
      if (!databases.has(name)) databases.set(name, new DatabaseSync(':memory:'));
      const database = databases.get(name);
      let isOpen = true;
      return {
        async execute(sql, parameters) {
          if (!isOpen) throw new Error(`connection to ${name} is closed`);
          return database
            .prepare(sql)
            .all(...parameters)
            .map((row) => ({ ...row }));
        },
        close() {
          isOpen = false;
          if (database.isTransaction) database.exec('rollback');
        },
      };
    },
    async deleteDatabase(name) {
      databases.delete(name);
    },
  };
}

export function createMemorySecureStore() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}
