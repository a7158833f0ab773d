import type { ErrorCode } from '@campus/domain';
import pg from 'pg';
import { ApiError } from '../api-error.ts';

const UNIQUE_VIOLATION = '23505';

/** Returns a `catch` handler that turns a unique violation into an ApiError, and rethrows any other error. */
export function translateUniqueViolation(code: ErrorCode, message: string): (error: unknown) => never {
  return (error) => {
    throw error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION
      ? new ApiError(code, message)
      : error;
  };
}
