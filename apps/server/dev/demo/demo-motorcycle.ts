import type { ServerContext } from '../../src/server-context.ts';

export async function seedDemoMotorcycle(_context: ServerContext, _userId: string): Promise<void> {}
