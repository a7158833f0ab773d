export const ATTENDANCE_ERROR_STATUSES = {
  already_checked_in: 409,
  checked_in_again: 409,
  session_started: 409,
  area_inactive: 422,
  session_cancelled: 422,
  outside_area: 422,
  outside_window: 422,
  inaccurate_location: 422,
  mock_location: 422,
  stale_fix: 422,
  upload_expired: 422,
  invalid_photo: 422,
} as const;

export type AttendanceErrorCode = keyof typeof ATTENDANCE_ERROR_STATUSES;
