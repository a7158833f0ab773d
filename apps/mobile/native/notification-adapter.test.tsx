import * as Notifications from 'expo-notifications';
import { createNotificationAdapter } from './notification-adapter';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

function simulatePendingIds(initialIds) {
  const pendingIds = new Set(initialIds);
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () =>
    [...pendingIds].map((identifier) => ({ identifier })),
  );
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier }) =>
    pendingIds.add(identifier),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) =>
    pendingIds.delete(identifier),
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => pendingIds.clear());
  return pendingIds;
}

function buildNotification(id) {
  return {
    id,
    channelId: 'prayer',
    timeMs: Date.now() + 60_000,
    title: 'Title',
    body: 'Body',
    url: '/worship',
  };
}

test.each([
  ['granted', true, 'granted'],
  ['granted', false, 'inexact'],
  ['undetermined', true, 'denied'],
])('maps the status %s with exact alarms %s to %s', async (status, granted, expectedAccess) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status });
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted });

  expect(await createNotificationAdapter().getAccess()).toBe(expectedAccess);
});

test('replaceSchedule leaves only the given notifications pending', async () => {
  const pendingIds = simulatePendingIds(['obsolete', 'unchanged']);

  await createNotificationAdapter().replaceSchedule(['unchanged', 'added'].map(buildNotification), []);

  expect([...pendingIds]).toEqual(['unchanged', 'added']);
});

test('clearNotifications also cancels a schedule that is still being written', async () => {
  const pendingIds = simulatePendingIds([]);
  const adapter = createNotificationAdapter();

  await Promise.all([
    adapter.replaceSchedule([buildNotification('added')], []),
    adapter.clearNotifications(),
  ]);

  expect([...pendingIds]).toEqual([]);
});

test('reports the tap that launched the app only once', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { url: '/worship' } } } },
  });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const adapter = createNotificationAdapter();
  const listener = jest.fn();

  adapter.subscribeToTaps(listener);
  adapter.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['/worship']]);
});
