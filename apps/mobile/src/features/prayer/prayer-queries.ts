import {
  prayerSettingsSchema,
  type PrayerLocation,
  type PrayerSettings,
  type RamadanDates,
} from '@campus/domain';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiMutation, useApiQuery } from '../../api/use-api-query';
import { useCachedApiQuery } from '../../api/use-cached-api-query';
import type { LocalSetting } from '../../database/local-settings';
import { useUser, useUserScope } from '../../runtime/runtime-context';
import { saveSetting } from '../../runtime/use-local-setting';
import type { QueryState } from '../../ui/query-content';

const PRAYER_SETTINGS = {
  resource: 'prayerSettings',
  path: '/prayer-settings',
  schema: prayerSettingsSchema,
};

/** Replaces the campus's location. It is never sent to the server. */
export const CHOSEN_LOCATION: LocalSetting<PrayerLocation | null> = {
  key: 'chosenPrayerLocation',
  defaultValue: null,
};

/** `data` is null for a guest, and when the settings have never been downloaded and a request has failed. */
export function useCampusPrayerSettings(): QueryState<PrayerSettings | null> {
  const isGuest = useUser() === null;
  const query = useCachedApiQuery({ ...PRAYER_SETTINGS, isEnabled: !isGuest });
  // A refetch clears query.error, which would replace an open form with a skeleton.
  const [lastError, setLastError] = useState(query.error);
  if (query.error && query.error !== lastError) setLastError(query.error);
  if (query.data) return query;
  return { data: isGuest || lastError ? null : undefined, error: lastError, refetch: query.refetch };
}

export function useSaveChosenLocation(): UseMutationResult<void, Error, PrayerLocation> {
  const scope = useUserScope();
  return useMutation({ mutationFn: (location) => saveSetting(scope, CHOSEN_LOCATION, location) });
}

export function useClearChosenLocation(): UseMutationResult<void, Error, void> {
  const scope = useUserScope();
  return useMutation({ mutationFn: () => saveSetting(scope, CHOSEN_LOCATION, null) });
}

/** Bypasses the offline copy, so that an administrator edits current values. */
export function useAdminPrayerSettings(): UseQueryResult<PrayerSettings> {
  return useApiQuery(PRAYER_SETTINGS);
}

export function useSaveCampusLocation(): UseMutationResult<void, Error, PrayerLocation> {
  return useApiMutation([PRAYER_SETTINGS.resource], (api, body) =>
    api.requestNoContent({ method: 'PUT', path: '/admin/prayer-settings/location', body }),
  );
}

export function useSaveAnnouncement(): UseMutationResult<void, Error, RamadanDates> {
  return useApiMutation([PRAYER_SETTINGS.resource], (api, body) =>
    api.requestNoContent({ method: 'PUT', path: '/admin/prayer-settings/ramadan', body }),
  );
}
