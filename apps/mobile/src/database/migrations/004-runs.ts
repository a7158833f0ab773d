export const RUNS_MIGRATION = [
  `create table active_run_points (
    id integer primary key,
    lat real not null,
    lng real not null,
    t integer not null,
    acc real not null,
    is_segment_start integer not null
  ) strict`,
  `create table run_summaries (
    id text primary key,
    started_at_ms integer not null,
    distance_m real not null,
    moving_seconds integer not null,
    fastest_one_km_seconds real,
    fastest_five_km_seconds real,
    thumbnail_path text not null
  ) strict`,
  `create index run_summaries_by_time on run_summaries (started_at_ms, id)`,
];
