import {
  formatPrayerTime,
  RAMADAN_MONTH,
  type HijriDate,
  type PrayerDay,
  type PrayerTimeName,
  type RamadanPeriod,
} from '@campus/domain';
import { FixedOffsetZone } from 'luxon';
import { useTranslation } from 'react-i18next';

interface PrayerFormatters {
  /** "3 Sha’ban 1448 AH (estimate)". */
  formatHijriDate: (date: HijriDate, isEstimated: boolean) => string;
  /** "Ramadan 1448 AH (estimate)". */
  formatRamadanTitle: (period: RamadanPeriod) => string;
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

  function formatHijriMonth({ year, month }: Omit<HijriDate, 'day'>, isEstimated: boolean): string {
    return t(isEstimated ? 'estimatedHijriMonth' : 'hijriMonth', { month: monthNames[month - 1], year });
  }

  return {
    formatHijriDate: (date, isEstimated) => `${date.day} ${formatHijriMonth(date, isEstimated)}`,
    formatRamadanTitle: ({ hijriYear, firstDay }) =>
      formatHijriMonth({ year: hijriYear, month: RAMADAN_MONTH }, firstDay.source === 'estimate'),
    formatNamedTime: (day, name) => `${t(`times.${name}`)} ${formatPrayerTime(day, name)}`,
  };
}
