import type { ErrorCode } from '@campus/domain';

interface ApiErrorOptions extends ErrorOptions {
  details?: Record<string, unknown>;
}

/** An expected failure, which the error handler sends as `{ code, message, details }`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details?: Record<string, unknown>;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.details = options.details;
  }
}

export function requireFound<Row>(row: Row | undefined, entityName: string, id: string): Row {
  if (row === undefined) throw new ApiError('not_found', `${entityName} ${id} does not exist`);
  return row;
}
