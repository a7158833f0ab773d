import { formatPrayerTime, REMINDER_GROUPS, type PlannedReminder, type ReminderGroup } from '@campus/domain';
import type { TFunction } from 'i18next';
import type { NotificationChannel, ScheduledNotification } from '../../device/notification-service';
import { getSessionTitle } from '../attendance/session-labels';

type Translator = TFunction<['reminders', 'prayer']>;

interface NotificationContent extends Pick<ScheduledNotification, 'title' | 'body' | 'url' | 'isAlarm'> {
  channelId: ReminderGroup;
}

const DHIKR_URLS = {
  morningDhikr: '/worship/collections/morning',
  eveningDhikr: '/worship/collections/evening',
};

function createContent(reminder: PlannedReminder, t: Translator): NotificationContent {
  switch (reminder.kind) {
    case 'renewal':
      return { channelId: 'prayer', url: '/worship', ...t('notifications.renewal', { returnObjects: true }) };
    case 'sessionOpening':
    case 'sessionClosing':
      return {
        channelId: 'attendance',
        url: `/check-in/${reminder.session.id}`,
        title: t(`notifications.${reminder.kind}.title`, { title: getSessionTitle(reminder.session) }),
        body: t(`notifications.${reminder.kind}.body`, { time: reminder.session.endTime }),
      };
    case 'morningDhikr':
    case 'eveningDhikr':
      return {
        channelId: 'dhikr',
        url: DHIKR_URLS[reminder.kind],
        title: t(`kinds.${reminder.kind}.title`),
        body: t(`notifications.${reminder.kind}`),
      };
    case 'sahur':
    case 'imsak':
    case 'iftar': {
      const times = {
        time: formatPrayerTime(reminder.day, reminder.timeName),
        fajrTime: formatPrayerTime(reminder.day, 'fajr'),
      };
      return {
        channelId: 'ramadan',
        url: '/worship',
        title: t(`notifications.${reminder.kind}.title`),
        body: t(`notifications.${reminder.kind}.body`, times),
        isAlarm: reminder.kind === 'sahur',
      };
    }
    default: {
      const values = {
        name: t(`prayer:times.${reminder.kind}`),
        time: formatPrayerTime(reminder.day, reminder.timeName),
      };
      return {
        channelId: 'prayer',
        url: '/worship',
        title: t('notifications.prayer.title', values),
        body: t('notifications.prayer.body', values),
      };
    }
  }
}

export function createNotification(reminder: PlannedReminder, t: Translator): ScheduledNotification {
  const { kind, timeMs } = reminder;
  const id = `${kind}-${'session' in reminder ? reminder.session.id : timeMs}`;
  return { id, timeMs, ...createContent(reminder, t) };
}

export function listNotificationChannels(t: Translator): NotificationChannel[] {
  return REMINDER_GROUPS.map((id) => ({ id, name: t(`groups.${id}`) }));
}
