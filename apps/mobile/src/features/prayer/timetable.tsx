import {
  formatPrayerTime,
  PRAYER_TIME_NAMES,
  RAMADAN_MONTH,
  type HijriDate,
  type PrayerDay,
} from '@campus/domain';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { Column, Row } from '../../ui/layout';
import { Divider } from '../../ui/list-group';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { GUTTER } from '../../ui/tokens';
import { usePrayerFormatters } from './use-prayer-formatters';

const MIN_TABLE_WIDTH = 360;

interface TimetableDay extends PrayerDay {
  hijriDate: HijriDate;
}

function TimetableRow({ day, isToday }: { day: TimetableDay; isToday: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const { formatHijriDate, formatNamedTime } = usePrayerFormatters();
  const dateText = isToday
    ? `${t('calendar.today')}, ${formatDate(day.date, 'short')}`
    : formatDate(day.date, 'weekday');
  const hijriText = formatHijriDate(day.hijriDate, false);
  const emphasizedNames = day.hijriDate.month === RAMADAN_MONTH ? ['imsak', 'maghrib'] : [];

  return (
    <Column
      accessible
      aria-label={[dateText, hijriText, ...PRAYER_TIME_NAMES.map((name) => formatNamedTime(day, name))].join(
        ', ',
      )}
      gap={4}
      style={[styles.row, { backgroundColor: isToday ? colors.accentTint : colors.surface }]}
    >
      <Row justify="space-between" style={styles.dates}>
        <Text variant="captionStrong" color={isToday ? 'accent' : 'text'}>
          {dateText}
        </Text>
        <Text variant="caption">{hijriText}</Text>
      </Row>
      <Row>
        {PRAYER_TIME_NAMES.map((name) => {
          const isEmphasized = emphasizedNames.includes(name);
          return (
            <Text
              key={name}
              variant={isEmphasized ? 'secondaryStrong' : 'secondary'}
              color={isEmphasized ? 'accent' : 'text'}
              align="center"
              style={styles.cell}
            >
              {formatPrayerTime(day, name)}
            </Text>
          );
        })}
      </Row>
    </Column>
  );
}

interface TimetableProps {
  days: TimetableDay[];
  today: string;
}

/** Opens at today's row. With large text it scrolls sideways too. */
export function Timetable({ days, today }: TimetableProps): ReactNode {
  const { t } = useTranslation('prayer');
  const { width, fontScale } = useWindowDimensions();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function scrollToRow({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: Math.max(0, layout.y - layout.height), animated: false });
  }

  return (
    <ScrollView horizontal bounces={false}>
      <Column style={{ width: Math.max(width, MIN_TABLE_WIDTH * fontScale) }}>
        <Row aria-hidden style={styles.row}>
          {PRAYER_TIME_NAMES.map((name) => (
            <Text key={name} variant="caption" align="center" numberOfLines={1} style={styles.cell}>
              {t(`times.${name}`)}
            </Text>
          ))}
        </Row>
        <Divider />
        <ScrollView ref={scrollViewRef}>
          {days.map((day) => (
            <View key={day.date} onLayout={day.date === today ? scrollToRow : undefined}>
              <TimetableRow day={day} isToday={day.date === today} />
              <Divider />
            </View>
          ))}
          <Text variant="secondary" style={styles.footnote}>
            {t('timetable.footnote')}
          </Text>
        </ScrollView>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { padding: 8 },
  dates: { paddingHorizontal: 6 },
  cell: { flex: 1, fontVariant: ['tabular-nums'] },
  footnote: { padding: GUTTER },
});
