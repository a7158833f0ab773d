import { formatPrayerTime, type HijriDate, type PrayerDay, type PrayerTimeName } from '@campus/domain';
import { FixedOffsetZone } from 'luxon';
import { useTranslation } from 'react-i18next';

interface PrayerFormatters {
  /** "3 Sha’ban 1448 AH (estimate)". */
  formatHijriDate: (date: HijriDate, isEstimated: boolean) => string;
  /** "Sha’ban 1448 AH". */
  formatHijriMonth: (date: Omit<HijriDate, 'day'>) => string;
  /** "Fajr 04:20". */
  formatNamedTime: (day: PrayerDay, name: PrayerTimeName) => string;
}

/** "UTC+7" or "UTC+5:30". */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  return FixedOffsetZone.instance(utcOffsetMinutes).name;
}

export function usePrayerFormatters(): PrayerFormatters {
  const { t } = useTranslation('prayer');
  const monthNames = t('hijriMonths', { returnObjects: true });
  const formatters: PrayerFormatters = {
    formatHijriMonth: ({ year, month }) => t('hijriMonth', { month: monthNames[month - 1], year }),
    formatHijriDate(hijriDate, isEstimated) {
      const date = `${hijriDate.day} ${formatters.formatHijriMonth(hijriDate)}`;
      return isEstimated ? t('estimatedDate', { date }) : date;
    },
    formatNamedTime: (day, name) => `${t(`times.${name}`)} ${formatPrayerTime(day, name)}`,
  };
  return formatters;
}
