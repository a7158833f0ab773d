import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SegmentedControl } from '../segmented-control';
import { FieldFrame } from './field-frame';
import type { FormBinding } from './text-field';

export function SegmentedField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frameProps
}: FormBinding<Values> & { options: { value: string; label: string }[] }): ReactNode {
  const { field } = useController({ control, name });
  return (
    <FieldFrame {...frameProps}>
      <SegmentedControl<string>
        label={frameProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
