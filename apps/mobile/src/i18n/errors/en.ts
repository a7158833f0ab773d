import type { ErrorCode } from '@campus/domain';

export const en = {
  unknown: 'Something went wrong. Please try again.',
  server_unreachable: 'This needs a connection to the server. Check your internet and try again.',
  invalid_request: 'The server couldn’t accept this. Check what you entered, or update the app.',
  unauthorized: 'Please sign in again.',
  forbidden: 'Your account isn’t allowed to do this.',
  https_required: 'The connection to the server isn’t secure. Please tell your college.',
  not_found: 'This no longer exists.',
  request_timeout: 'The connection is too slow. Please try again.',
  payload_too_large: 'That is too large to send. A file can be up to 10 MB.',
  unsupported_media_type: 'That kind of file can’t be used here.',
  rate_limited: 'Too many requests. Wait a minute and try again.',
  internal_error: 'The server ran into a problem. Please try again later.',
  service_unavailable: 'The server is unavailable right now. Please try again later.',

  invalid_credentials: 'The e-mail or password is incorrect.',
  account_deleted: 'This account has been deleted.',
  email_taken: 'This e-mail already has an account. Sign in instead.',
  last_administrator:
    'The college needs at least one administrator. Make someone else an administrator first.',
  incorrect_password: 'Your current password is incorrect.',
  student_number_locked:
    'Your number is linked to the college’s roster, so only an administrator can change it.',
  email_not_verified: 'They need to verify their e-mail before they can have a staff role.',
  invalid_code: 'That code is incorrect or has expired. Check it, or ask for a new one.',
  too_many_attempts: 'Too many attempts. Please wait a while and try again.',

  already_checked_in: 'Already checked in',
  checked_in_again: 'The student has checked in again, so this rejection can’t be undone.',
  session_started: 'This session has started, so only its end time can change.',
  area_inactive: 'That area is deactivated. Choose another one.',
  session_cancelled: 'This session was cancelled.',
  outside_area: 'You were outside the area.',
  outside_window: 'The photo wasn’t taken while the session was open.',
  inaccurate_location: 'Location too inaccurate, move to open sky',
  mock_location: 'Your location came from a mock location app.',
  stale_fix: 'The photo was taken more than 2 minutes from the location check.',
  upload_expired: 'It wasn’t uploaded within 24 hours.',
  invalid_photo: 'The photo couldn’t be read.',

  not_enrolled: 'You aren’t enrolled in this course, or your account isn’t confirmed yet.',
  term_exists: 'A term with this name already exists.',
  course_exists: 'This term already has a course with this code for this class.',
  schedule_exists: 'This course already meets on that day at that time.',
  roster_entry_exists: 'Another student on the roster has this number or e-mail.',
  has_held_sessions: 'Sessions have already been held, so this is kept as a record.',
  link_conflict: 'Nothing was confirmed, because the list has changed. Check it and try again.',
  session_in_past: 'That time has passed, so nobody could check in. Choose a later one.',
  no_sessions_to_excuse: 'There are no course sessions on those dates.',

  run_too_long: 'A run of more than 24 hours can’t be uploaded.',
} satisfies Record<ErrorCode | 'unknown' | 'server_unreachable', string>;
