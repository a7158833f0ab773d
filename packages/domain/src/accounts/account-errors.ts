export const ACCOUNT_ERROR_STATUSES = {
  invalid_credentials: 401,
  account_deleted: 401,
  email_taken: 409,
  last_administrator: 409,
  too_many_attempts: 429,
} as const;
