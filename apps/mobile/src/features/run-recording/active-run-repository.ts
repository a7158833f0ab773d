import type { LocalDatabase } from '../../database/local-schema';

export async function hasActiveRun(_database: LocalDatabase): Promise<boolean> {
  return false;
}
