import type { Unsubscribe } from './system-services';

/** `inexact`: notifications are allowed, but Android may delay them because exact alarms are not. */
export type NotificationRestriction = 'inexact' | 'denied';
export type NotificationAccess = 'granted' | NotificationRestriction;

/** A category whose sound the user can change in Android's settings. */
export interface NotificationChannel {
  id: string;
  name: string;
}

export interface ScheduledNotification {
  id: string;
  channelId: string;
  timeMs: number;
  title: string;
  body: string;
  /** The route that a tap opens. */
  url: string;
  /** Exempts the notification from Android's battery saving, and shows the alarm icon until it is delivered. */
  isAlarm?: boolean;
}

/** Operations that change notifications take effect in the order of their calls. */
export interface NotificationService {
  getAccess(): Promise<NotificationAccess>;
  /** Like `getAccess`, but shows the system's permission prompt if it is still allowed to. */
  requestAccess(): Promise<NotificationAccess>;
  openExactAlarmSettings(): Promise<void>;
  /** Makes `notifications` the only pending ones. */
  replaceSchedule(notifications: ScheduledNotification[], channels: NotificationChannel[]): Promise<void>;
  /** Cancels the pending notifications and removes the delivered ones. */
  clearNotifications(): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps(listener: (url: string) => void): Unsubscribe;
}
