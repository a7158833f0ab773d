import type { AnalyticsEvent } from '@campus/domain';
import type { ApiClient } from './api-client';

/** Sends the event once, in the background, and ignores a failure. Pass `publicApi`, so that it carries no token. */
export function sendAnalyticsEvent(publicApi: ApiClient, event: AnalyticsEvent): void {
  publicApi
    .requestNoContent({ method: 'POST', path: '/analytics/events', body: event })
    .catch(() => undefined);
}
