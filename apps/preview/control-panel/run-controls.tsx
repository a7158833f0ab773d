import type { ControlGroupProps } from './controls';

export function RunControls(_props: ControlGroupProps): null {
  return null;
}
