import type { FastifyRequest } from 'fastify';
import { ApiError } from '../api-error.ts';

/** Fastify reads X-Forwarded-Proto into `request.protocol` only for a connection from the trusted proxy. */
export async function requireHttps(request: FastifyRequest): Promise<void> {
  if (request.protocol !== 'https') {
    throw new ApiError(
      'https_required',
      'request must come from TRUSTED_PROXY with X-Forwarded-Proto: https',
    );
  }
}
