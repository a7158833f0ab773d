import type { ReactNode } from 'react';
import { useController, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { ListGroup } from '../list-group';
import { SwitchRow } from '../selection-rows';
import type { FormBinding } from './text-field';

interface SwitchFieldProps<Values extends FieldValues> extends Omit<FormBinding<Values>, 'name'> {
  name: FieldPathByValue<Values, boolean>;
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: SwitchFieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <ListGroup>
      <SwitchRow title={label} subtitle={hint} isOn={field.value} onChange={field.onChange} />
    </ListGroup>
  );
}
