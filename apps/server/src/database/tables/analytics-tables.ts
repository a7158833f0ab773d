import type { AnalyticsEvent } from '@campus/domain';

export interface AnalyticsTables {
  analyticsTotals: {
    date: string;
    name: AnalyticsEvent['name'];
    /** Empty except for `checkin_rejected`. */
    reason: string;
    eventCount: number;
    distanceM: number;
  };
}
