import { BANDUNG, createFixedUtcOffsets } from '../../../packages/domain/test/prayer-fixtures';

/** Creates the `routes` of `renderApp` for a campus in Bandung. */
export function createPrayerRoutes(settings = {}) {
  return {
    'GET /prayer-settings': {
      location: BANDUNG,
      utcOffsets: createFixedUtcOffsets(7),
      announcements: [],
      ...settings,
    },
  };
}
