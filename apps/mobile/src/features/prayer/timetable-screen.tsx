import {
  computePrayerDay,
  getCalendarDate,
  getDateAtLocation,
  getUpcomingRamadanYear,
  listConsecutiveDates,
  resolveHijriDate,
  resolveRamadanPeriod,
  type CalendarOverrides,
  type ZonedPrayerLocation,
} from '@campus/domain';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { Column } from '../../ui/layout';
import { QueryScreen } from '../../ui/query-screen';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { PageButtons } from '../worship/page-buttons';
import { useCurrentMinuteMs } from '../worship/use-current-minute';
import { useWorshipSettings } from '../worship/use-worship-settings';
import { LocationPromptCard } from './location-prompt-card';
import { Timetable } from './timetable';
import { formatUtcOffset, usePrayerFormatters } from './use-prayer-formatters';

const RANGES = ['month', 'ramadan'] as const;
// The server sends the campus's UTC offsets for these months.
const MIN_MONTH_OFFSET = -1;
const MAX_MONTH_OFFSET = 12;

interface LocationTimetableProps {
  location: ZonedPrayerLocation;
  overrides: CalendarOverrides;
}

function LocationTimetable({ location, overrides }: LocationTimetableProps): ReactNode {
  const { t } = useTranslation('prayer');
  const { formatMonth } = useFormatters();
  const { formatRamadanTitle } = usePrayerFormatters();
  const [range, setRange] = useState<(typeof RANGES)[number]>('month');
  const [monthOffset, setMonthOffset] = useState(0);
  const today = getDateAtLocation(location, useCurrentMinuteMs());
  const month = DateTime.fromISO(today, { zone: 'utc' }).startOf('month').plus({ months: monthOffset });
  const ramadan = resolveRamadanPeriod(overrides, getUpcomingRamadanYear(today));
  const dates =
    range === 'month'
      ? listConsecutiveDates(getCalendarDate(month.toString()), month.endOf('month').day)
      : listConsecutiveDates(ramadan.firstDay.date, ramadan.dayCount);
  const days = dates.map((date) => ({
    ...computePrayerDay(location, date),
    hijriDate: resolveHijriDate(overrides, date),
  }));
  const utcOffsetNames = new Set(days.map((day) => formatUtcOffset(day.utcOffsetMinutes)));

  return (
    <Screen
      title={t('timetable.title')}
      subtitle={`${t(`methods.${location.method}`)} · ${[...utcOffsetNames].join(', ')}`}
      isScrollable={false}
    >
      <Column style={{ paddingHorizontal: 12 }}>
        <SegmentedControl
          label={t('timetable.range')}
          options={RANGES.map((value) => ({ value, label: t(`timetable.ranges.${value}`) }))}
          value={range}
          onChange={setRange}
        />
        {range === 'month' ? (
          <PageButtons
            title={`${formatMonth(month.month)} ${month.year}`}
            index={monthOffset}
            firstIndex={MIN_MONTH_OFFSET}
            lastIndex={MAX_MONTH_OFFSET}
            previousLabel={t('timetable.previousMonth')}
            nextLabel={t('timetable.nextMonth')}
            onChange={setMonthOffset}
          />
        ) : (
          <Text variant="secondaryStrong" role="heading" align="center" style={{ paddingVertical: 14 }}>
            {formatRamadanTitle(ramadan)}
          </Text>
        )}
      </Column>
      <Timetable key={dates[0]} days={days} today={today} />
    </Screen>
  );
}

export function TimetableScreen(): ReactNode {
  const { t } = useTranslation('prayer');
  return (
    <QueryScreen query={useWorshipSettings()} title={t('timetable.title')}>
      {({ location, overrides }) =>
        location ? (
          <LocationTimetable location={location} overrides={overrides} />
        ) : (
          <Screen title={t('timetable.title')}>
            <LocationPromptCard />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
