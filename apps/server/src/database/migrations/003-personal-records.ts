import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table sync_counters (
      user_id uuid primary key references users on delete cascade,
      revision bigint not null
    );

    create table personal_records (
      user_id uuid not null references users on delete cascade,
      kind text not null,
      id text not null,
      version bigint not null,
      replica_id uuid not null,
      data json,
      byte_count integer not null,
      revision bigint not null,
      primary key (user_id, kind, id),
      unique (user_id, revision)
    );
  `.execute(database);
}
