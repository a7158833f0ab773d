import type { ServerContext } from '../../src/server-context.ts';

export async function seedDemoPrayerSettings(_context: ServerContext): Promise<void> {}
