export const CORE_MIGRATION = [
  `create table settings (key text primary key, json text not null) strict`,
  `create table outbox_entries (
    id integer primary key autoincrement,
    kind text not null,
    record_id text not null,
    attempt_count integer not null default 0,
    error_code text,
    unique (kind, record_id)
  ) strict`,
  `create table personal_records (
    kind text not null,
    id text not null,
    version integer not null,
    replica_id text not null,
    json text,
    primary key (kind, id)
  ) strict`,
];
