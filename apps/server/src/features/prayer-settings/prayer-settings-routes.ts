import type { HttpServer } from '../../http/schema-validation.ts';
import type { ServerContext } from '../../server-context.ts';

export function registerPrayerSettingsRoutes(_server: HttpServer, _context: ServerContext): void {}

export function registerAdminPrayerSettingsRoutes(_server: HttpServer, _context: ServerContext): void {}
