import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-context';
import { useFormatters } from '../../i18n/use-formatters';
import { Button } from '../../ui/button';
import { FieldFrame } from '../../ui/form/field-frame';
import { Row } from '../../ui/layout';

interface HolidayListProps {
  holidays: string[];
  /** The date at which the picker opens while the list is empty. */
  initialDate: string;
  onChange: (holidays: string[]) => void;
}

export function HolidayList({ holidays, initialDate, onChange }: HolidayListProps): ReactNode {
  const { t } = useTranslation('terms');
  const { formatDate } = useFormatters();
  const { DateTimePicker } = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addHoliday(date: string): void {
    setIsPickerOpen(false);
    onChange([...new Set([...holidays, date])].sort());
  }

  return (
    <FieldFrame label={t('holidays')} hint={t('holidaysHint')}>
      <Row gap={8} isWrapping>
        {holidays.map((date) => {
          const label = formatDate(date, 'weekday');
          return (
            <Button
              key={date}
              label={label}
              aria-label={t('removeHoliday', { date: label })}
              icon={X}
              variant="secondary"
              isCompact
              onPress={() => onChange(holidays.filter((holiday) => holiday !== date))}
            />
          );
        })}
        <Button
          label={t('addHoliday')}
          icon={Plus}
          variant="plain"
          isCompact
          onPress={() => setIsPickerOpen(true)}
        />
      </Row>
      {isPickerOpen && (
        <DateTimePicker
          title={t('addHoliday')}
          mode="date"
          value={holidays.at(-1) ?? initialDate}
          onSelect={addHoliday}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
