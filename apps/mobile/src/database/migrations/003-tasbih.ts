export const TASBIH_MIGRATION = [
  `create table tasbih_totals (
    date text primary key,
    total integer not null,
    is_streak_day integer not null,
    is_streak_start integer not null default 0
  ) strict`,
  `create index tasbih_totals_by_streak_start on tasbih_totals (is_streak_start, date)`,
];
