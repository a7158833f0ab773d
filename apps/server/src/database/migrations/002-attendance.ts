import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table areas (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      lat double precision not null,
      lng double precision not null,
      radius_m integer not null,
      active boolean not null default true
    );

    create table attendance_sessions (
      id uuid primary key default gen_random_uuid(),
      area_id uuid not null references areas,
      lat double precision not null,
      lng double precision not null,
      radius_m integer not null,
      date date not null,
      starts_at timestamptz not null,
      ends_at timestamptz not null check (ends_at > starts_at),
      is_cancelled boolean not null default false,
      created_by uuid references users on delete set null
    );
    create index on attendance_sessions (date);
    create index on attendance_sessions (area_id, starts_at);

    create table check_ins (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      session_id uuid not null references attendance_sessions,
      installation_id uuid not null,
      lat double precision not null,
      lng double precision not null,
      accuracy_m double precision not null,
      distance_m double precision not null,
      photo_key text,
      thumbnail_key text,
      photo_hash bytea not null,
      taken_at timestamptz not null,
      received_at timestamptz not null,
      flags text[] not null,
      status text not null default 'accepted' check (status in ('accepted', 'rejected')),
      reject_reason text
    );
    create unique index check_ins_one_per_session on check_ins (session_id, user_id) where status <> 'rejected';
    create index on check_ins (session_id, installation_id);
    create index on check_ins (user_id, taken_at, id);
    create index on check_ins (photo_hash);
    create index on check_ins (photo_key);
    create index on check_ins (thumbnail_key) where thumbnail_key is not null;
  `.execute(database);
}
