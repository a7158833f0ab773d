import { ERROR_STATUSES, type ErrorBody, type ErrorCode } from '@campus/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../api-error.ts';
import type { HttpServer } from './schema-validation.ts';

const FRAMEWORK_ERROR_CODES: Record<number, ErrorCode> = {
  408: 'request_timeout',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode >= 500) return new ApiError('internal_error', 'unexpected server error');
  return new ApiError(FRAMEWORK_ERROR_CODES[statusCode] ?? 'invalid_request', error.message);
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, details } = toApiError(error);
  const statusCode = ERROR_STATUSES[code];
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  reply
    .code(statusCode)
    .type('application/json')
    .send({ code, message, details } satisfies ErrorBody);
}

export function addErrorHandling(server: HttpServer): void {
  server.setErrorHandler(sendError);
  server.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `route ${request.method} ${request.url} does not exist`);
  });
}
