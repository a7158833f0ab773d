import { addDays, getCalendarDate, getTimeOfDay, MINUTE_MS, type Language } from '@campus/domain';
import type { TFunction } from 'i18next';
import { DateTime } from 'luxon';

/** For 2027-01-11: `long` is "Monday, 11 January", `medium` "11 Jan 2027", `weekday` "Mon, 11 Jan" and `short` "11 Jan". */
type DateStyle = 'long' | 'medium' | 'weekday' | 'short';

export interface Formatters {
  formatNumber: (value: number, fractionDigitCount?: number) => string;
  /** "40 m", or "12 km" from 10 km. */
  formatDistance: (distanceM: number) => string;
  /** "24 min" or "1 h 30 min", rounded up to a minute. */
  formatDuration: (durationMs: number) => string;
  /** `month` is 1 to 12. */
  formatMonth: (month: number, length?: 'long' | 'short') => string;
  /** `weekday` is 1 (Monday) to 7. */
  formatWeekday: (weekday: number, length?: 'long' | 'short') => string;
  formatDate: (date: string, style: DateStyle) => string;
  /** "Today", "Yesterday", "Tomorrow" or the date, with its year if that differs from today's. */
  formatRelativeDate: (date: string, today: string) => string;
  /** "11 Jan, 08:10", in the instant's own UTC offset. */
  formatDateTime: (instant: string) => string;
  /** "11 Jan, 08:10", in the phone's time zone. */
  formatLocalDateTime: (timeMs: number) => string;
}

function abbreviateName(name = '', length: 'long' | 'short' = 'long'): string {
  return length === 'short' ? name.slice(0, 3) : name;
}

// Month and weekday names come from the translations, because Hermes's Intl lacks them on some phones.
export function createFormatters(t: TFunction, language: Language): Formatters {
  // Constructing an Intl.NumberFormat takes milliseconds on Android.
  const numberFormats: Intl.NumberFormat[] = [];
  const monthNames = t('calendar.months', { returnObjects: true });
  const weekdayNames = t('calendar.weekdays', { returnObjects: true });

  const formatters: Formatters = {
    formatNumber(value, fractionDigitCount = 0) {
      numberFormats[fractionDigitCount] ??= new Intl.NumberFormat(language, {
        minimumFractionDigits: fractionDigitCount,
        maximumFractionDigits: fractionDigitCount,
      });
      return numberFormats[fractionDigitCount].format(value);
    },
    formatDistance: (distanceM) =>
      distanceM < 10_000
        ? `${formatters.formatNumber(distanceM)}\u00A0m`
        : `${formatters.formatNumber(distanceM / 1000)}\u00A0km`,
    formatDuration(durationMs) {
      const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) return t('duration.minutes', { minutes });
      return minutes === 0
        ? t('duration.hours', { hours })
        : t('duration.hoursAndMinutes', { hours, minutes });
    },
    formatMonth: (month, length) => abbreviateName(monthNames[month - 1], length),
    formatWeekday: (weekday, length) => abbreviateName(weekdayNames[weekday - 1], length),
    formatDate(date, style) {
      const { year, month, day, weekday } = DateTime.fromISO(date, { zone: 'utc' });
      const shortDate = `${day} ${formatters.formatMonth(month, 'short')}`;
      return {
        long: `${formatters.formatWeekday(weekday)}, ${day} ${formatters.formatMonth(month)}`,
        medium: `${shortDate} ${year}`,
        weekday: `${formatters.formatWeekday(weekday, 'short')}, ${shortDate}`,
        short: shortDate,
      }[style];
    },
    formatRelativeDate(date, today) {
      if (date === today) return t('calendar.today');
      if (date === addDays(today, -1)) return t('calendar.yesterday');
      if (date === addDays(today, 1)) return t('calendar.tomorrow');
      return formatters.formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'long' : 'medium');
    },
    formatDateTime: (instant) =>
      `${formatters.formatDate(getCalendarDate(instant), 'short')}, ${getTimeOfDay(instant)}`,
    formatLocalDateTime: (timeMs) => formatters.formatDateTime(DateTime.fromMillis(timeMs).toISO() ?? ''),
  };
  return formatters;
}
