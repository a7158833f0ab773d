import type { PrayerLocation, PrayerSettings, WorshipSettings, ZonedPrayerLocation } from '@campus/domain';
import { useMemo } from 'react';
import { useSettingQuery } from '../../runtime/use-local-setting';
import type { QueryState } from '../../ui/query-content';
import { CHOSEN_LOCATION, useCampusPrayerSettings } from '../prayer/prayer-queries';
import { usePersonalRamadanDates } from '../ramadan/ramadan-queries';

function selectLocation(
  chosenLocation: PrayerLocation | null,
  campus: PrayerSettings | null,
): ZonedPrayerLocation | null {
  if (chosenLocation) return { ...chosenLocation, utcOffsets: [] };
  return campus?.location ? { ...campus.location, utcOffsets: campus.utcOffsets } : null;
}

/** Combines the campus's settings with the user's own. `data` keeps its identity until one of them changes. */
export function useWorshipSettings(): QueryState<WorshipSettings> {
  const { data: campus } = useCampusPrayerSettings();
  const chosenLocation = useSettingQuery(CHOSEN_LOCATION);
  const personalDates = usePersonalRamadanDates();
  const data = useMemo(() => {
    if (campus === undefined || chosenLocation.data === undefined || !personalDates.data) return undefined;
    return {
      location: selectLocation(chosenLocation.data, campus),
      overrides: { announced: campus?.announcements ?? [], personal: personalDates.data },
    };
  }, [campus, chosenLocation.data, personalDates.data]);

  return {
    data,
    error: chosenLocation.error ?? personalDates.error,
    refetch: () => Promise.all([chosenLocation.refetch(), personalDates.refetch()]),
  };
}
