import { computeDistanceM, formatCoordinates, offsetCoordinates, parseCoordinates } from '@campus/domain';
import { CAMPUS_CENTER } from '@campus/mobile/test/fakes/fake-hardware';
import type { ReactNode } from 'react';
import { CheckboxControl, NumberControl, SelectControl, type ControlGroupProps } from './controls';

export function LocationControls({ conditions, onChange }: ControlGroupProps): ReactNode {
  const positionText = formatCoordinates(conditions.position);
  return (
    <fieldset>
      <legend>Location</legend>
      <SelectControl
        label="Access"
        value={conditions.locationAccess}
        options={['granted', 'approximate', 'denied', 'disabled']}
        onChange={(locationAccess) => onChange({ locationAccess })}
      />
      <NumberControl
        label="From Engineering Hall (m)"
        value={Math.round(computeDistanceM(CAMPUS_CENTER, conditions.position))}
        onChange={(distanceM) => onChange({ position: offsetCoordinates(CAMPUS_CENTER, distanceM, 45) })}
      />
      <label>
        Position
        <input
          key={positionText}
          defaultValue={positionText}
          onBlur={(event) =>
            onChange({ position: parseCoordinates(event.target.value) ?? conditions.position })
          }
        />
      </label>
      <NumberControl
        label="Accuracy (m)"
        value={conditions.accuracyM}
        onChange={(accuracyM) => onChange({ accuracyM })}
      />
      <CheckboxControl
        label="Mock location app"
        value={conditions.isLocationMocked}
        onChange={(isLocationMocked) => onChange({ isLocationMocked })}
      />
    </fieldset>
  );
}
