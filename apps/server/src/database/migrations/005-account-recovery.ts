import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create index on users (lower(student_number));

    create table email_codes (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      purpose text not null,
      code_hash text,
      attempt_count integer not null,
      expires_at timestamptz,
      unique (user_id, purpose)
    );

    create table photo_deletions (key text primary key);

    create table analytics_totals (
      date date not null,
      name text not null,
      reason text not null,
      event_count integer not null,
      distance_m double precision not null,
      primary key (date, name, reason)
    );
  `.execute(database);
}
