import { EMPTY_RAMADAN_DAY, getFirstLogDate, listLogDates, type RamadanPeriod } from '@campus/domain';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { CalendarCell, CELL_WIDTH, MARKERS } from './calendar-cell';
import type { RamadanState } from './use-ramadan-state';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface RamadanCalendarProps {
  period: RamadanPeriod;
  state: RamadanState;
  onSelect: (date: string) => void;
}

export function RamadanCalendar({
  period,
  state: { log, today },
  onSelect,
}: RamadanCalendarProps): ReactNode {
  const { t } = useTranslation('ramadan');
  const { colors } = useTheme();
  const { formatWeekday } = useFormatters();
  const firstWeekday = DateTime.fromISO(getFirstLogDate(period), { zone: 'utc' }).weekday;

  return (
    <Column gap={4}>
      <Row aria-hidden>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.column}
          >
            {formatWeekday(weekday, 'short')}
          </Text>
        ))}
      </Row>
      <Row isWrapping>
        {WEEKDAYS.slice(0, firstWeekday - 1).map((weekday) => (
          <View key={weekday} style={styles.column} />
        ))}
        {listLogDates(period).map((date) => (
          <CalendarCell
            key={date}
            period={period}
            date={date}
            today={today}
            entry={log[date] ?? EMPTY_RAMADAN_DAY}
            onPress={() => onSelect(date)}
          />
        ))}
      </Row>
      <Row aria-hidden justify="center" isWrapping style={styles.legend}>
        {MARKERS.map(({ name, icon: Icon, color }) => (
          <Row key={name} gap={4}>
            <Icon size={12} strokeWidth={2.75} color={colors[color]} />
            <Text variant="caption">{t(name)}</Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { width: CELL_WIDTH },
  legend: { columnGap: 8, paddingVertical: 8 },
});
