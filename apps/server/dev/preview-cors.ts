import cors from '@fastify/cors';
import type { HttpServer } from '../src/http/schema-validation.ts';

export async function allowPreviewOrigins(server: HttpServer, origins: (string | RegExp)[]): Promise<void> {
  await server.register(cors, { origin: origins, methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
}
