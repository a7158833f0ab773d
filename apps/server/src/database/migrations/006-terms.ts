import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table terms (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      start_date date not null,
      end_date date not null,
      minimum_percent integer not null,
      holidays text[] not null
    );
    create unique index on terms (lower(name));

    create table roster_entries (
      id uuid primary key default gen_random_uuid(),
      student_number text not null,
      full_name text not null,
      class_group text not null,
      email text unique deferrable,
      user_id uuid unique references users on delete set null
    );
    create unique index on roster_entries (lower(student_number));
    create index on roster_entries (lower(class_group));

    create table courses (
      id uuid primary key default gen_random_uuid(),
      term_id uuid not null references terms on delete cascade,
      code text not null,
      name text not null,
      class_group text not null,
      late_after_minutes integer
    );
    create unique index on courses (term_id, lower(code), lower(class_group));

    create table course_lecturers (
      course_id uuid not null references courses on delete cascade,
      user_id uuid not null references users on delete cascade,
      primary key (course_id, user_id)
    );
    create index on course_lecturers (user_id);

    create table enrollments (
      course_id uuid not null references courses on delete cascade,
      roster_entry_id uuid not null references roster_entries on delete cascade,
      dates datemultirange not null,
      is_individual boolean not null,
      primary key (course_id, roster_entry_id)
    );
    create index on enrollments (roster_entry_id);

    create table weekly_schedules (
      id uuid primary key default gen_random_uuid(),
      course_id uuid not null references courses on delete cascade,
      area_id uuid not null references areas,
      weekday integer not null,
      start_time text not null,
      end_time text not null,
      unique (course_id, weekday, start_time)
    );

    alter table attendance_sessions
      add course_id uuid references courses on delete cascade,
      add schedule_id uuid references weekly_schedules on delete set null,
      add scheduled_date date,
      add is_rescheduled boolean not null default false,
      add unique (schedule_id, scheduled_date);
    create index on attendance_sessions (course_id, date);

    create table excuses (
      id uuid primary key default gen_random_uuid(),
      request_id uuid not null,
      roster_entry_id uuid not null references roster_entries on delete cascade,
      user_id uuid references users on delete cascade,
      course_id uuid not null references courses on delete cascade,
      session_id uuid references attendance_sessions on delete set null,
      start_date date not null,
      end_date date not null,
      kind text not null,
      note text not null,
      image_key text,
      status text not null check (status in ('pending', 'approved', 'declined')),
      created_at timestamptz not null,
      unique (roster_entry_id, course_id, request_id)
    );
    create index on excuses (course_id);
    create index on excuses (user_id);
    create index on excuses (session_id);
    create index on excuses (created_at, id);
    create index on excuses (created_at, id) where status = 'pending';

    create table decisions (
      id bigint primary key generated always as identity,
      check_in_id uuid references check_ins on delete cascade,
      excuse_id uuid references excuses on delete cascade,
      action text not null,
      decided_by uuid references users on delete set null,
      decided_at timestamptz not null,
      check (num_nonnulls(check_in_id, excuse_id) = 1)
    );
    create index on decisions (check_in_id);
    create index on decisions (excuse_id);
  `.execute(database);
}
