import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      password_hash text not null,
      full_name text not null,
      student_number text not null,
      programme text,
      photo_key text,
      is_admin boolean not null default false,
      is_email_verified boolean not null default false,
      created_at timestamptz not null
    );
    create index on users (lower(full_name), id);

    create table auth_sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid references users on delete set null,
      refresh_token_hash bytea not null unique,
      previous_refresh_token_hash bytea unique,
      expires_at timestamptz not null
    );
    create index on auth_sessions (user_id);

    create table attempt_counters (
      key_hash bytea primary key,
      attempt_count integer not null,
      expires_at timestamptz not null
    );
  `.execute(database);
}
