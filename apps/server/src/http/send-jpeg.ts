import type { FastifyReply } from 'fastify';

export function sendJpeg(reply: FastifyReply, jpeg: Buffer): FastifyReply {
  // The app keeps its own cache for each user. An HTTP cache would outlive sign-out.
  return reply.type('image/jpeg').header('cache-control', 'private, no-store').send(jpeg);
}
