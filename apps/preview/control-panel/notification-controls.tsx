import type { ControlGroupProps } from './controls';

export function NotificationControls(_props: ControlGroupProps): null {
  return null;
}
