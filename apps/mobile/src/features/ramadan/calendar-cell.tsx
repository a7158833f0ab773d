import {
  getRamadanDayNumber,
  isDateInPeriod,
  isTarawihDate,
  type RamadanDay,
  type RamadanPeriod,
} from '@campus/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADII } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export const CELL_WIDTH = '14.28%';
const FAST_BACKGROUNDS = { fasted: 'accentTint', missed: 'warningTint' } as const;

/** Each `name` is also a translation key. */
export const MARKERS = [
  { name: 'fast.fasted', icon: Check, color: 'accent' },
  { name: 'fast.missed', icon: X, color: 'warning' },
  { name: 'tarawih', icon: Moon, color: 'accent' },
  { name: 'quran', icon: BookOpen, color: 'accent' },
] as const;

interface CalendarCellProps {
  period: RamadanPeriod;
  date: string;
  today: string;
  entry: RamadanDay;
  onPress: () => void;
}

export function CalendarCell({ period, date, today, entry, onPress }: CalendarCellProps): ReactNode {
  const { t } = useTranslation('ramadan');
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const day = getRamadanDayNumber(period, date);
  const isFastingDay = isDateInPeriod(period, date);
  const fast = isFastingDay ? entry.fast : null;
  const isMarked = {
    'fast.fasted': fast === 'fasted',
    'fast.missed': fast === 'missed',
    tarawih: entry.hasPrayedTarawih && isTarawihDate(period, date),
    quran: entry.juzCount > 0,
  };
  const markers = MARKERS.filter(({ name }) => isMarked[name]);
  const title = isFastingDay ? t('dayTitle', { day }) : t('firstNight');
  const label = [title, formatDate(date, 'long'), ...markers.map(({ name }) => t(name))].join(', ');
  const isEditable = date <= today;
  const textColor = isEditable ? 'text' : 'textSecondary';

  const content = (
    <Column
      align="center"
      style={[
        styles.content,
        isEditable && { backgroundColor: colors[fast ? FAST_BACKGROUNDS[fast] : 'surfaceMuted'] },
        date === today && { borderColor: colors.accent },
      ]}
    >
      <Row style={styles.dayNumber}>
        {isFastingDay ? (
          <Text variant={isEditable ? 'bodyStrong' : 'body'} color={textColor} maxFontSizeMultiplier={1.3}>
            {day}
          </Text>
        ) : (
          <MoonStar size={18} color={colors[textColor]} />
        )}
      </Row>
      <Row style={styles.markers}>
        {markers.map(({ name, icon: Icon, color }) => (
          <Icon key={name} size={11} strokeWidth={2.75} color={colors[color]} />
        ))}
        {markers.length === 0 && (
          <Text variant="caption" numberOfLines={1} allowFontScaling={false} style={styles.gregorianDate}>
            {formatDate(date, 'short')}
          </Text>
        )}
      </Row>
    </Column>
  );
  return isEditable ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.cell}>
      {content}
    </Touchable>
  ) : (
    <Column accessible aria-label={label} style={styles.cell}>
      {content}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { width: CELL_WIDTH, padding: 1 },
  content: {
    paddingTop: 2,
    paddingBottom: 4,
    borderRadius: RADII.input,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  dayNumber: { minHeight: 24 },
  markers: { gap: 1, height: 16 },
  gregorianDate: { fontSize: 10 },
});
