import type { NotificationService } from '../src/device/notification-service';

export function createNotificationAdapter(): NotificationService {
  return {};
}
