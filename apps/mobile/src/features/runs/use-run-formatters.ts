import { formatRunTime, getLocalDate, type RunTotals } from '@campus/domain';
import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';

const DAY_PERIODS = [
  { endHour: 4, name: 'night' },
  { endHour: 11, name: 'morning' },
  { endHour: 15, name: 'midday' },
  { endHour: 18, name: 'afternoon' },
] as const;

interface RunFormatters {
  /** "3.42". It rounds down to 10 m, so that "5.00" means a completed 5 km. */
  formatKilometers: (distanceM: number) => string;
  /** "3.42 km · 19:48". */
  formatTotals: (totals: RunTotals) => string;
  /** "Mon, 11 Jan · 06:05", in the phone's time zone. */
  formatStartTime: (startedAtMs: number) => string;
  /** "January 2027". */
  formatStartMonth: (startedAtMs: number) => string;
  /** "Morning run". */
  formatRunName: (startedAtMs: number) => string;
}

export function useRunFormatters(): RunFormatters {
  const { t } = useTranslation('runs');
  const { formatDate, formatMonth, formatNumber } = useFormatters();
  const formatKilometers = (distanceM: number): string =>
    formatNumber(Math.floor(Math.round(distanceM) / 10) / 100, 2);

  return {
    formatKilometers,
    formatTotals: ({ distanceM, movingSeconds }) =>
      `${formatKilometers(distanceM)} km · ${formatRunTime(movingSeconds)}`,
    formatStartTime: (startedAtMs) =>
      `${formatDate(getLocalDate(startedAtMs), 'weekday')} · ${DateTime.fromMillis(startedAtMs, { locale: 'en' }).toFormat('HH:mm')}`,
    formatStartMonth(startedAtMs) {
      const { month, year } = DateTime.fromMillis(startedAtMs);
      return `${formatMonth(month)} ${year}`;
    },
    formatRunName(startedAtMs) {
      const { hour } = DateTime.fromMillis(startedAtMs);
      return t(`name.${DAY_PERIODS.find(({ endHour }) => hour < endHour)?.name ?? 'night'}`);
    },
  };
}
