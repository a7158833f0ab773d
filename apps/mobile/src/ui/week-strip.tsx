import { addDays, WEEKDAYS } from '@campus/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '../device/device-context';
import { useFormatters } from '../i18n/use-formatters';
import { Button } from './button';
import { Card } from './card';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { RADII } from './tokens';
import { Touchable } from './touchable';

interface WeekStripProps {
  date: string;
  today: string;
  onChange: (date: string) => void;
}

/** Selects a date from its week. The month's name opens the date picker. */
export function WeekStrip({ date, today, onChange }: WeekStripProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatMonth, formatWeekday } = useFormatters();
  const { DateTimePicker } = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selection = DateTime.fromISO(date, { zone: 'utc' });

  return (
    <Card gap={0} style={{ padding: 4 }}>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t('calendar.previousWeek')}
          onPress={() => onChange(addDays(date, -7))}
        />
        <Button
          label={`${formatMonth(selection.month)} ${selection.year}`}
          variant="plain"
          isCompact
          onPress={() => setIsPickerOpen(true)}
          style={{ flexShrink: 1 }}
        />
        <IconButton
          icon={ChevronRight}
          label={t('calendar.nextWeek')}
          onPress={() => onChange(addDays(date, 7))}
        />
      </Row>
      <Row role="radiogroup">
        {WEEKDAYS.map((weekday) => {
          const dayDate = addDays(date, weekday - selection.weekday);
          const isSelected = dayDate === date;
          return (
            <Touchable
              key={weekday}
              role="radio"
              aria-label={formatDate(dayDate, 'long')}
              aria-checked={isSelected}
              onPress={() => onChange(dayDate)}
              style={[
                styles.day,
                dayDate === today && { backgroundColor: colors.accentTint },
                isSelected && { backgroundColor: colors.accent },
              ]}
            >
              <Text
                variant="caption"
                color={isSelected ? 'onAccent' : 'textSecondary'}
                maxFontSizeMultiplier={1.4}
              >
                {formatWeekday(weekday, 'short')}
              </Text>
              <Text variant="bodyStrong" color={isSelected ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.4}>
                {Number(dayDate.slice(8))}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {isPickerOpen && (
        <DateTimePicker
          title={t('calendar.date')}
          mode="date"
          value={date}
          onDismiss={() => setIsPickerOpen(false)}
          onSelect={(selectedDate) => {
            setIsPickerOpen(false);
            onChange(selectedDate);
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', paddingVertical: 8, borderRadius: RADII.input },
});
