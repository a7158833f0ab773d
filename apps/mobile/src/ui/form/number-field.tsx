import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Text } from '../text';
import { TextField, type TextFieldProps } from './text-field';

/** A whole number, held as text in the form. Validate it with `createIntegerTextSchema`. */
export function NumberField<Values extends FieldValues>({
  unit,
  ...props
}: TextFieldProps<Values> & { unit?: string }): ReactNode {
  const trailing = unit ? (
    <Text color="textSecondary" style={{ flexShrink: 0, paddingRight: 16 }}>
      {unit}
    </Text>
  ) : null;
  return <TextField keyboardType="number-pad" returnKeyType="done" trailing={trailing} {...props} />;
}
