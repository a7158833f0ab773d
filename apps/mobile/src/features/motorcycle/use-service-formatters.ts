import { SERVICE_INTERVALS, type ServiceNote, type ServiceSchedule, type TopicId } from '@campus/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';

interface ServiceFormatters {
  /** "Every 3,000 km or 3 months" */
  formatInterval: (topicId: TopicId) => string;
  /** "450 km left" or "12 days over" */
  formatRemainder: (schedule: ServiceSchedule) => string;
  /** "11 Jan 2027 · 12,500 km", or only the date. */
  formatDateAndOdometer: (entry: Pick<ServiceNote, 'date' | 'odometerKm'>) => string;
}

export function useServiceFormatters(): ServiceFormatters {
  const { t } = useTranslation('motorcycle');
  const { formatDate, formatNumber } = useFormatters();
  const formatKilometers = (distanceKm: number): string => `${formatNumber(distanceKm)}\u00A0km`;
  return {
    formatInterval(topicId) {
      const { distanceKm, monthCount } = SERVICE_INTERVALS[topicId];
      return t('schedule.interval', { distance: formatKilometers(distanceKm), count: monthCount });
    },
    formatRemainder({ unit, remainingCount }) {
      if (remainingCount === 0) return t('schedule.dueNow');
      const count = Math.abs(remainingCount);
      const amount = unit === 'km' ? formatKilometers(count) : t('schedule.days', { count });
      return t(remainingCount > 0 ? 'schedule.remaining' : 'schedule.exceeded', { amount });
    },
    formatDateAndOdometer: ({ date, odometerKm }) =>
      formatDate(date, 'medium') + (odometerKm === null ? '' : ` · ${formatKilometers(odometerKm)}`),
  };
}
