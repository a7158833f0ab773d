import type {
  NotificationAccess,
  NotificationService,
  ScheduledNotification,
} from '../../src/device/notification-service';
import type { FakeHardware } from './fake-hardware';

export interface NotificationConditions {
  /** With `undetermined`, the user accepts the permission prompt. */
  notificationAccess: NotificationAccess | 'undetermined';
  /** The system's pending notifications, which outlive the app's process. */
  scheduledNotifications: ScheduledNotification[];
  /** Setting it simulates a tap. It is reset once the app has received the tap. */
  tappedNotificationUrl: string | null;
}

export const DEFAULT_NOTIFICATION_CONDITIONS: NotificationConditions = {
  notificationAccess: 'undetermined',
  scheduledNotifications: [],
  tappedNotificationUrl: null,
};

export interface NotificationHardware {
  notificationPromptCount: number;
}

export function createNotificationHardware(): NotificationHardware {
  return { notificationPromptCount: 0 };
}

export function createFakeNotifications(hardware: FakeHardware): NotificationService {
  const { conditions } = hardware;

  async function getAccess(): Promise<NotificationAccess> {
    const { notificationAccess } = conditions.getState();
    return notificationAccess === 'undetermined' ? 'denied' : notificationAccess;
  }

  return {
    getAccess,
    requestAccess() {
      if (conditions.getState().notificationAccess === 'undetermined') {
        hardware.notificationPromptCount++;
        conditions.setState({ notificationAccess: 'granted' });
      }
      return getAccess();
    },
    async openExactAlarmSettings() {
      hardware.openedSettingsCount++;
    },
    replaceSchedule: async (scheduledNotifications) => conditions.setState({ scheduledNotifications }),
    clearNotifications: async () => conditions.setState({ scheduledNotifications: [] }),
    subscribeToTaps(listener) {
      function deliverTap(): void {
        const url = conditions.getState().tappedNotificationUrl;
        if (url === null) return;
        conditions.setState({ tappedNotificationUrl: null });
        listener(url);
      }

      deliverTap();
      return conditions.subscribe(deliverTap);
    },
  };
}
