import type { LocationFix } from '@campus/domain';
import type { Unsubscribe } from './system-services';

/** `approximate`: granted without precise location. `disabled`: location is off for the whole phone. */
export type LocationRestriction = 'denied' | 'approximate' | 'disabled';
export type LocationAccess = 'granted' | LocationRestriction;

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Like `getAccess`, but shows the system's permission prompt if it is still allowed to. */
  requestAccess(): Promise<LocationAccess>;
  /** Opens the settings page on which the user can lift `restriction`. */
  openSettings(restriction: LocationRestriction): Promise<void>;
  /** Reports about one fix a second while the app is visible. The first fix can be a cached one. */
  watchFixes(listener: (fix: LocationFix) => void): Promise<Unsubscribe>;
}
