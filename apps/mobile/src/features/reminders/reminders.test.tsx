import { act, screen, waitFor } from '@testing-library/react-native';
import { BANDUNG } from '../../../../../packages/domain/test/prayer-fixtures';
import { createPrayerRoutes } from '../../../test/prayer-routes';
import { advanceTime, pressButton, renderApp } from '../../../test/render-app';

async function renderReminders(options = {}) {
  const app = await renderApp('/worship/reminders', { routes: createPrayerRoutes(), ...options });
  return { ...app, listScheduled: () => app.device.hardware.conditions.getState().scheduledNotifications };
}

async function renderWithReminder(name) {
  const app = await renderReminders();
  await pressButton(name, 'switch');
  await waitFor(() => expect(app.listScheduled()).not.toHaveLength(0));
  return app;
}

test('every reminder starts off', async () => {
  await renderReminders();

  expect(await screen.findAllByRole('switch', { checked: false })).toHaveLength(12);
});

test('requests the permission only when a reminder is enabled', async () => {
  const { device } = await renderReminders();
  await screen.findByText('Prayers');
  expect(device.hardware.notificationPromptCount).toBe(0);

  await pressButton(/^Dhuhr/, 'switch');

  await waitFor(() => expect(device.hardware.notificationPromptCount).toBe(1));
});

test('schedules an enabled prayer', async () => {
  const { listScheduled } = await renderWithReminder(/^Dhuhr/);

  expect(listScheduled()[0]).toMatchObject({
    timeMs: Date.parse('2027-01-11T12:01+07:00'),
    body: 'Dhuhr begins at 12:01.',
    url: '/worship',
  });
});

test('a denied permission leaves the reminder off', async () => {
  await renderReminders({ conditions: { notificationAccess: 'denied' } });

  await pressButton(/^Dhuhr/, 'switch');
  await advanceTime(1000);

  expect(screen.getByRole('switch', { name: /^Dhuhr/ })).not.toBeChecked();
});

test.each([
  ['denied', 'Notifications are off'],
  ['inexact', 'Reminders may come late'],
])('offers Settings when the access is %s', async (notificationAccess, title) => {
  const { device } = await renderReminders({ conditions: { notificationAccess } });

  await pressButton(/^Dhuhr/, 'switch');

  await waitFor(() =>
    expect(device.dialogs.confirmations).toMatchObject([{ title, confirmLabel: 'Open settings' }]),
  );
});

test('disabling a reminder cancels it', async () => {
  const { listScheduled } = await renderWithReminder(/^Dhuhr/);

  await pressButton(/^Dhuhr/, 'switch');

  await waitFor(() => expect(listScheduled()).toEqual([]));
});

test('plans again when the sahur lead time changes', async () => {
  const { listScheduled } = await renderWithReminder(/^Sahur/);

  await pressButton(/^Wake me for sahur/);
  await pressButton('30 min before imsak', 'radio');

  await waitFor(() => expect(listScheduled()[0].timeMs).toBe(Date.parse('2027-02-08T03:54+07:00')));
});

test('plans again when the app opens offline on a later day', async () => {
  const { device, listScheduled } = await renderWithReminder(/^Dhuhr/);
  await act(async () => device.setConditions({ isOnline: false }));
  device.setTime('2027-02-08T08:00:00+07:00');

  await act(async () => device.returnToForeground());

  expect(listScheduled()[0].timeMs).toBe(Date.parse('2027-02-08T12:07+07:00'));
});

test('plans again when the campus’s adjustments change', async () => {
  const { api, device, listScheduled } = await renderWithReminder(/^Dhuhr/);
  Object.assign(
    api.routes,
    createPrayerRoutes({ location: { ...BANDUNG, adjustments: { ...BANDUNG.adjustments, dhuhr: 4 } } }),
  );

  await act(async () => device.returnToForeground());

  await waitFor(() => expect(listScheduled()[0].body).toBe('Dhuhr begins at 12:05.'));
});

test('plans again when the language changes', async () => {
  const { runtime, listScheduled } = await renderWithReminder(/^Dhuhr/);

  await act(() => runtime.preferences.updatePreferences({ language: 'id' }));

  await waitFor(() => expect(listScheduled()[0].title).toBe('Waktunya salat Zuhur'));
});

test('does not plan again while no input changes', async () => {
  const { listScheduled } = await renderWithReminder(/^Dhuhr/);
  await advanceTime(1000);
  const schedule = listScheduled();

  await advanceTime(30_000);

  expect(listScheduled()).toBe(schedule);
});

test('sign-out cancels every reminder', async () => {
  const { runtime, listScheduled } = await renderWithReminder(/^Dhuhr/);

  await act(() => runtime.accounts.signOut());

  expect(listScheduled()).toEqual([]);
});
