import type { ErrorBody } from '@campus/domain';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** The code of a request that got no answer from our server: no network, a timeout, a proxy or a captive portal. */
export const SERVER_UNREACHABLE = 'server_unreachable';

export class RequestError extends Error {
  readonly code: string;
  readonly details: ErrorBody['details'];
  /** Null when our server did not answer. */
  readonly status: number | null;

  constructor({ code, message, details }: ErrorBody, status: number | null) {
    super(message);
    this.code = code;
    this.details = details;
    this.status = status;
  }
}

/** Whether our server refused the request itself, so that sending it again cannot succeed. */
export function isFinalRefusal(error: unknown): error is RequestError {
  if (!(error instanceof RequestError) || error.status === null) return false;
  // https_required reports a misconfigured proxy, not a fault in the request.
  return (
    error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status) && error.code !== 'https_required'
  );
}

export function isServerUnavailable(error: unknown): boolean {
  return error instanceof RequestError && (error.status === null || error.status >= 500);
}

export function isUnauthorized(error: unknown): error is RequestError {
  return error instanceof RequestError && error.status === 401;
}

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof RequestError ? error.code : undefined;
}
