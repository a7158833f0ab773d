import SystemDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../src/device/ui-services';
import { useLanguage } from '../src/i18n/use-language';
import { Button } from '../src/ui/button';
import { Sheet } from '../src/ui/sheet';
import { useTheme } from '../src/ui/theme';

// Both locales use a 24-hour clock, as the rest of the app does.
const IOS_LOCALES = { en: 'en_GB', id: 'id_ID' };

function formatSelection(date: Date, mode: DateTimePickerProps['mode']): string {
  return DateTime.fromJSDate(date)
    .setLocale('en-US')
    .toFormat(mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

/** Opens the dialog imperatively, because the library's component resets the selection on every render. */
function AndroidPickerDialog({ mode, value, onSelect, onDismiss }: DateTimePickerProps): null {
  const handleSelection = useEffectEvent((date: Date) => onSelect(formatSelection(date, mode)));
  const handleDismissal = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: DateTime.fromISO(value).toJSDate(),
      is24Hour: true,
      onValueChange: (_, date) => handleSelection(date),
      onDismiss: () => handleDismissal(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value]);

  return null;
}

/** iOS provides only an inline view, so a sheet presents it. */
function IosPickerSheet({ title, mode, value, onSelect, onDismiss }: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const language = useLanguage();
  const [selection, setSelection] = useState(() => DateTime.fromISO(value).toJSDate());

  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('done')} onPress={() => onSelect(formatSelection(selection, mode))} />}
    >
      <SystemDateTimePicker
        mode={mode}
        value={selection}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={IOS_LOCALES[language]}
        accentColor={colors.accent}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_, date) => setSelection(date)}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPickerDialog : IosPickerSheet;
