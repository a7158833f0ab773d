import type { ReactNode } from 'react';
import { CheckboxControl, NumberControl, type ControlGroupProps } from './controls';

export function RunControls({ conditions, onChange }: ControlGroupProps): ReactNode {
  return (
    <fieldset>
      <legend>Run (replays a 1.00 km loop)</legend>
      <NumberControl
        label="Speed (×)"
        value={conditions.replaySpeed}
        onChange={(replaySpeed) => onChange({ replaySpeed: Math.max(Math.ceil(replaySpeed), 0) })}
      />
      <CheckboxControl
        label="Repeat the loop"
        value={conditions.isReplayLooping}
        onChange={(isReplayLooping) => onChange({ isReplayLooping })}
      />
      <CheckboxControl
        label="System refuses tracking"
        value={conditions.isTrackingRefused}
        onChange={(isTrackingRefused) => onChange({ isTrackingRefused })}
      />
    </fieldset>
  );
}
