import type { ReactNode } from 'react';
import { SelectControl, type ControlGroupProps } from './controls';

const LISTED_NOTIFICATION_COUNT = 5;
const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'short' });

export function NotificationControls({ conditions, onChange }: ControlGroupProps): ReactNode {
  const { scheduledNotifications } = conditions;
  return (
    <fieldset>
      <legend>Notifications ({scheduledNotifications.length} scheduled)</legend>
      <SelectControl
        label="Permission"
        value={conditions.notificationAccess}
        options={['undetermined', 'granted', 'inexact', 'denied']}
        onChange={(notificationAccess) => onChange({ notificationAccess })}
      />
      {scheduledNotifications.slice(0, LISTED_NOTIFICATION_COUNT).map(({ id, title, body, timeMs, url }) => (
        <button key={id} type="button" title={body} onClick={() => onChange({ tappedNotificationUrl: url })}>
          Tap “{title}” ({TIME_FORMAT.format(timeMs)})
        </button>
      ))}
    </fieldset>
  );
}
