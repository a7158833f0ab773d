import type { RosterEntryInput } from '@campus/domain';
import { sql } from 'kysely';
import type { Database } from '../../../database/schema.ts';
import { translateUniqueViolation } from '../../../database/unique-violation.ts';

export function listEntries(database: Database): Promise<RosterEntryInput[]> {
  return database
    .selectFrom('rosterEntries')
    .select(['studentNumber', 'fullName', 'classGroup', 'email'])
    .execute();
}

/** Resolves to the entries' ids. It is one statement, so that two students can exchange their e-mails. */
export async function upsertEntries(database: Database, entries: RosterEntryInput[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    insert into roster_entries (student_number, full_name, class_group, email)
    select * from json_to_recordset(${JSON.stringify(entries)})
      as entry ("studentNumber" text, "fullName" text, "classGroup" text, email text)
    on conflict (lower(student_number)) do update
    set full_name = excluded.full_name, class_group = excluded.class_group, email = excluded.email
    returning id
  `
    .execute(database)
    .catch(
      translateUniqueViolation(
        'roster_entry_exists',
        'email was given to another roster entry during the import',
      ),
    );
  return rows.map((row) => row.id);
}
