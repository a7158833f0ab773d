import type { ReactNode } from 'react';
import { CheckboxControl, SelectControl, type ControlGroupProps } from './controls';

export function PhoneControls({ conditions, onChange }: ControlGroupProps): ReactNode {
  const foregroundCount = conditions.foregroundCount + 1;

  function setClock(localDateTime: string): void {
    onChange({ clockOffsetMs: localDateTime ? Date.parse(localDateTime) - Date.now() : 0, foregroundCount });
  }

  return (
    <fieldset>
      <legend>Phone</legend>
      <CheckboxControl
        label="Airplane mode"
        value={!conditions.isOnline}
        onChange={(isOffline) => onChange({ isOnline: !isOffline })}
      />
      <SelectControl
        label="Camera"
        value={conditions.cameraStatus}
        options={['captured', 'open', 'cancelled', 'denied', 'unavailable']}
        onChange={(cameraStatus) => onChange({ cameraStatus })}
      />
      <label>
        Date and time
        <input type="datetime-local" onChange={(event) => setClock(event.target.value)} />
      </label>
      <button type="button" disabled={conditions.clockOffsetMs === 0} onClick={() => setClock('')}>
        Use the real time
      </button>
      <button type="button" onClick={() => onChange({ foregroundCount })}>
        Return to the foreground
      </button>
    </fieldset>
  );
}
