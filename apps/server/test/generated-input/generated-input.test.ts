import { expect, test } from 'vitest';
import { exerciseRoutes } from './exercise-routes.ts';
import { startPopulatedCampus } from './populated-campus.ts';
import { readTables } from './stored-rows.ts';

const TEST_OPTIONS = { timeout: 180_000 };
// Columns whose values identify a row of the owner. A personal record's replicaId accompanies its content.
const OWNER_ONLY_COLUMNS = ['passwordHash', 'replicaId'];
const STAFF_VISIBLE_COLUMNS = ['email', 'fullName', 'studentNumber', 'photoKey', 'note'];

async function readOwnerRows({ database, owner }) {
  const rows = (await readTables(database)).flatMap((table) => table.rows);
  return rows.filter(
    ({ id, userId, rosterEntryId }) =>
      [id, userId].includes(owner.id) || rosterEntryId === owner.rosterEntryId,
  );
}

function listValues(rows, columns) {
  return rows.flatMap((row) => columns.flatMap((column) => row[column] ?? []));
}

function filterServerErrors(responses) {
  return responses.filter(({ status }) => status >= 500);
}

function filterResponsesContaining(responses, values) {
  return responses.filter(({ body }) => {
    const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
    return values.some((value) => text.includes(value));
  });
}

function filterFileResponses(responses, ids) {
  const fileResponses = responses.filter(({ status, body }) => status === 200 && Buffer.isBuffer(body));
  return fileResponses.filter(({ request }) => ids.some((id) => request.path.includes(id)));
}

test.for(['an anonymous client', 'a classmate', 'the lecturer of another class'])(
  "for %s, no route returns a 5xx, or reveals or changes a student's data",
  TEST_OPTIONS,
  async (role) => {
    const campus = await startPopulatedCampus();
    const ownerRows = await readOwnerRows(campus);
    const privateValues = listValues(ownerRows, [...OWNER_ONLY_COLUMNS, ...STAFF_VISIBLE_COLUMNS]);

    const responses = await exerciseRoutes(campus, campus.usersByRole[role]);

    expect(filterServerErrors(responses)).toEqual([]);
    expect(filterResponsesContaining(responses, privateValues)).toEqual([]);
    expect(filterFileResponses(responses, [campus.course.id, ...listValues(ownerRows, ['id'])])).toEqual([]);
    expect(await readOwnerRows(campus)).toEqual(ownerRows);
  },
);

test.for(['the lecturer of the class', 'an administrator'])(
  "for %s, no route returns a 5xx, or reveals a student's password hash or personal records",
  TEST_OPTIONS,
  async (role) => {
    const campus = await startPopulatedCampus();
    const ownerRows = await readOwnerRows(campus);

    const responses = await exerciseRoutes(campus, campus.usersByRole[role]);

    expect(filterServerErrors(responses)).toEqual([]);
    expect(filterResponsesContaining(responses, listValues(ownerRows, OWNER_ONLY_COLUMNS))).toEqual([]);
    // Shows that the generated requests reach the student's rows, and that the filter detects their values.
    expect(filterResponsesContaining(responses, listValues(ownerRows, STAFF_VISIBLE_COLUMNS))).not.toEqual(
      [],
    );
  },
);
