import { MINUTE_MS } from '@campus/domain';
import rateLimit from '@fastify/rate-limit';
import type { HttpServer } from './schema-validation.ts';

// A photo grid requests one thumbnail for each student.
const MAX_REQUESTS_PER_USER = 1200;
// The whole campus can share one address, and 5,000 students can sign in or refresh at once.
const MAX_REQUESTS_PER_ADDRESS = 30_000;
const MAX_TRACKED_KEY_COUNT = 100_000;

export async function addRateLimit(server: HttpServer): Promise<void> {
  await server.register(rateLimit, {
    timeWindow: MINUTE_MS,
    cache: MAX_TRACKED_KEY_COUNT,
    keyGenerator: (request) => (request.routeOptions.config.isPublic ? request.ip : request.actor.userId),
    max: (request) =>
      request.routeOptions.config.isPublic ? MAX_REQUESTS_PER_ADDRESS : MAX_REQUESTS_PER_USER,
  });
}
