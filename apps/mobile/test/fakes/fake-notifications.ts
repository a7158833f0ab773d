import type { NotificationService } from '../../src/device/notification-service';
import type { FakeHardware } from './fake-hardware';

export type NotificationConditions = object;
export const DEFAULT_NOTIFICATION_CONDITIONS: NotificationConditions = {};

export type NotificationHardware = object;
export function createNotificationHardware(): NotificationHardware {
  return {};
}

export function createFakeNotifications(_hardware: FakeHardware): NotificationService {
  return {};
}
