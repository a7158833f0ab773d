import type { FakeConditions } from '@campus/mobile/test/fakes/fake-hardware';
import type { ReactNode } from 'react';

export interface ControlGroupProps {
  conditions: FakeConditions;
  onChange: (changes: Partial<FakeConditions>) => void;
}

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function CheckboxControl({ label, value, onChange }: ControlProps<boolean>): ReactNode {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

export function NumberControl({ label, value, onChange }: ControlProps<number>): ReactNode {
  return (
    <label>
      {label}
      <input type="number" min={0} value={value} onChange={(event) => onChange(Number(event.target.value))} />
    </label>
  );
}

export function SelectControl<Value extends string>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & { options: Value[] }): ReactNode {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
