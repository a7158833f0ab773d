import { ZERO_ADJUSTMENTS } from '@campus/domain';
import { saveLocation } from '../../src/features/prayer-settings/prayer-settings-service.ts';
import type { ServerContext } from '../../src/server-context.ts';
import { ENGINEERING_HALL } from './demo-areas.ts';

/** The demo campus is in Bandung, for which Kemenag uses its highland table. */
export function seedDemoPrayerSettings(context: ServerContext): Promise<void> {
  const { lat, lng } = ENGINEERING_HALL;
  return saveLocation(context, {
    lat,
    lng,
    method: 'kemenag',
    isHighland: true,
    adjustments: ZERO_ADJUSTMENTS,
  });
}
