export const TERM_ERROR_STATUSES = {
  not_enrolled: 403,
  term_exists: 409,
  course_exists: 409,
  schedule_exists: 409,
  roster_entry_exists: 409,
  has_held_sessions: 409,
  link_conflict: 409,
  session_in_past: 422,
  no_sessions_to_excuse: 422,
} as const;
