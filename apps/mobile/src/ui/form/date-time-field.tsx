import { getLocalDate } from '@campus/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useDevice } from '../../device/device-context';
import { useFormatters } from '../../i18n/use-formatters';
import { PickerField } from './picker-field';
import type { FormBinding } from './text-field';

const INITIAL_TIME = '08:00';

interface DateTimeFieldProps<Values extends FieldValues> extends FormBinding<Values> {
  /** The form holds YYYY-MM-DD or HH:mm, or empty text while nothing is selected. */
  mode: 'date' | 'time';
  isDisabled?: boolean;
}

export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  mode,
  ...props
}: DateTimeFieldProps<Values>): ReactNode {
  const { DateTimePicker, clock } = useDevice();
  const { formatDate } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const value: string = field.value;
  const formatValue = (): string => (mode === 'date' ? formatDate(value, 'medium') : value);
  const getInitialValue = (): string => (mode === 'date' ? getLocalDate(clock.getNowMs()) : INITIAL_TIME);
  return (
    <PickerField
      {...props}
      icon={mode === 'date' ? Calendar : Clock}
      valueText={value ? formatValue() : undefined}
      error={fieldState.error?.message}
      renderPicker={(closePicker) => (
        <DateTimePicker
          title={props.label}
          mode={mode}
          value={value || getInitialValue()}
          onDismiss={closePicker}
          onSelect={(selectedValue) => {
            closePicker();
            field.onChange(selectedValue);
          }}
        />
      )}
    />
  );
}
