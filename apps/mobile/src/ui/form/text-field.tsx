import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { FieldFrame, useFieldBoxStyle, type FieldProps } from './field-frame';
import { ThemedTextInput, type ThemedTextInputProps } from './themed-text-input';

/** Binds a field to a text value of a form from `useSchemaForm`. */
export interface FormBinding<Values extends FieldValues> extends Omit<FieldProps, 'error'> {
  control: Control<Values, unknown, unknown>;
  name: FieldPathByValue<Values, string>;
}

export interface TextFieldProps<Values extends FieldValues>
  extends FormBinding<Values>, ThemedTextInputProps {
  /** A unit or button at the end of the input. */
  trailing?: ReactNode;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  trailing,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const error = fieldState.error?.message;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={useFieldBoxStyle(error, isFocused)}>
        <ThemedTextInput
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
          {...inputProps}
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
