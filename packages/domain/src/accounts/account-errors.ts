export const ACCOUNT_ERROR_STATUSES = {
  invalid_credentials: 401,
  account_deleted: 401,
  incorrect_password: 403,
  email_taken: 409,
  last_administrator: 409,
  student_number_locked: 409,
  email_not_verified: 409,
  invalid_code: 422,
  too_many_attempts: 429,
} as const;
