import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table prayer_location (
      is_singleton boolean primary key default true check (is_singleton),
      lat double precision not null,
      lng double precision not null,
      method text not null,
      is_highland boolean,
      adjustments jsonb not null
    );

    create table ramadan_announcements (
      hijri_year integer primary key,
      first_day date,
      last_day date,
      check (last_day - first_day + 1 in (29, 30))
    );
  `.execute(database);
}
