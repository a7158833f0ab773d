import type { ServerContext } from '../../src/server-context.ts';

export async function seedDemoRuns(_context: ServerContext, _userId: string): Promise<void> {}
