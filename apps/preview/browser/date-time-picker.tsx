import type { DateTimePickerProps } from '@campus/mobile/src/device/ui-services';
import { Button } from '@campus/mobile/src/ui/button';
import { Sheet } from '@campus/mobile/src/ui/sheet';
import { useState, type ReactNode } from 'react';

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  onSelect,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const [selection, setSelection] = useState(value);
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label="OK" isDisabled={selection === ''} onPress={() => onSelect(selection)} />}
    >
      <input
        type={mode}
        aria-label={`${title} picker`}
        value={selection}
        onChange={(event) => setSelection(event.target.value)}
        style={{ padding: 12, fontSize: 20 }}
      />
    </Sheet>
  );
}
