export const ATTENDANCE_MIGRATION = [
  `create table check_ins (
    id text primary key,
    session_id text not null,
    area_name text not null,
    radius_m integer not null,
    distance_m real not null,
    accuracy_m real not null,
    taken_at text not null,
    taken_at_ms integer not null,
    status text not null,
    reject_reason text,
    submission_json text
  ) strict`,
  `create index check_ins_by_time on check_ins (taken_at_ms, id)`,
  `create index check_ins_by_session on check_ins (session_id)`,
];
