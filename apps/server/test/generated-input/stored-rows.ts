export async function readTables(database) {
  const tables = await database.introspection.getTables();
  const readTable = async ({ name }) => ({
    name,
    rows: await database.selectFrom(name).selectAll().execute(),
  });
  return Promise.all(tables.map(readTable));
}

/** Returns "area" for the field `areaId` and for the `id` in /areas/:id, and undefined for a field that is no id. */
function getEntityStem(routeUrl, fieldName) {
  const match = fieldName === 'id' ? /([\w-]+)\/:id\b/.exec(routeUrl) : /^(\w+)Ids?$/.exec(fieldName);
  return match?.[1].replace(/-|(s|y)$/g, '').toLowerCase();
}

/** Finds ids of existing rows by the name of a request field. */
export function createIdIndex(database) {
  // No route takes the id of an AuthSession, but its table name would match `sessionId`.
  const idsByTable = new Map([['auth_sessions', []]]);

  return {
    /** Keeps the first rows of each table, so that generated rows do not outnumber those that have related data. */
    async addNewTables() {
      for (const { name, rows } of await readTables(database)) {
        const ids = rows.flatMap(({ id }) => id ?? []);
        if (ids.length > 0 && !idsByTable.has(name)) idsByTable.set(name, ids);
      }
    },
    /** A name that matches no table, such as `lecturerId`, gets the ids of users. */
    listIds(routeUrl, fieldName) {
      const stem = getEntityStem(routeUrl, fieldName);
      if (!stem) return [];
      const tableNames = [...idsByTable.keys()].filter((name) => name.replaceAll('_', '').includes(stem));
      return (tableNames.length > 0 ? tableNames : ['users']).flatMap((name) => idsByTable.get(name));
    },
  };
}
