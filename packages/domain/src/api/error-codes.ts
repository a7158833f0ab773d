import * as v from 'valibot';
import { ACCOUNT_ERROR_STATUSES } from '../accounts/account-errors.ts';
import { ATTENDANCE_ERROR_STATUSES } from '../attendance/attendance-errors.ts';
import { TERM_ERROR_STATUSES } from '../terms/term-errors.ts';

/** The HTTP status of each error code. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden: 403,
  https_required: 403,
  not_found: 404,
  request_timeout: 408,
  payload_too_large: 413,
  unsupported_media_type: 415,
  run_too_long: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  ...ACCOUNT_ERROR_STATUSES,
  ...ATTENDANCE_ERROR_STATUSES,
  ...TERM_ERROR_STATUSES,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorBodySchema = v.object({
  code: v.string(),
  message: v.string(),
  details: v.optional(v.record(v.string(), v.unknown())),
});
export type ErrorBody = v.InferOutput<typeof errorBodySchema>;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERROR_STATUSES, code);
}
