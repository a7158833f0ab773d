import type { HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';

export function registerReportRoutes(_server: HttpServer, _context: ServerContext): void {}
