import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { OptionSheet, type Option } from '../option-sheet';
import { PickerField } from './picker-field';
import type { FormBinding } from './text-field';

interface SelectFieldProps<Values extends FieldValues> extends FormBinding<Values> {
  options: Option<string>[];
  isDisabled?: boolean;
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  options,
  ...props
}: SelectFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <PickerField
      {...props}
      icon={ChevronDown}
      valueText={options.find((option) => option.value === field.value)?.label}
      error={fieldState.error?.message}
      renderPicker={(closePicker) => (
        <OptionSheet<string>
          title={props.label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}
