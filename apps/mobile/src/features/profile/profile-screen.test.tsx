import { screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../test/factories';
import { pressButton, renderApp } from '../../../test/render-app';
import { ODOMETER_READING } from '../motorcycle/motorcycle-record-kinds';

test('follows the phone’s language', async () => {
  await renderApp('/profile', { languageCodes: ['id'] });

  expect(await screen.findByText('Hapus akun')).toBeOnTheScreen();
});

test('a chosen language applies at once', async () => {
  await renderApp('/profile', { languageCodes: ['en'] });

  await pressButton(/^Language/);
  await pressButton('Bahasa Indonesia', 'radio');

  expect(await screen.findByText('Hapus akun')).toBeOnTheScreen();
});

test('sign-out with an unsent record names the loss, and declining keeps the user signed in', async () => {
  const { device, runtime } = await renderApp('/profile', {
    conditions: { isOnline: false },
    prepare: (scope) =>
      scope.records.saveRecord(ODOMETER_READING, 'current', { odometerKm: 1, date: '2027-01-11' }),
  });
  device.dialogs.isConfirming = false;

  await pressButton('Sign out');

  await waitFor(() =>
    expect(device.dialogs.confirmations).toMatchObject([
      { message: expect.stringContaining('1 worship, run or service record') },
    ]),
  );
  expect(runtime.accounts.store.getState().user).not.toBeNull();
});

test('the deletion dialog tells a linked student what happens to their attendance', async () => {
  const { device } = await renderApp('/profile', { user: buildUser({ rosterLink: 'linked' }) });
  device.dialogs.isConfirming = false;

  await pressButton('Delete account');

  expect(device.dialogs.confirmations[0].message).toContain('will count as absent');
});

test('deletion while offline says that it needs a connection', async () => {
  await renderApp('/profile', { conditions: { isOnline: false } });

  await pressButton('Delete account');

  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
});

test('a linked student cannot edit their number', async () => {
  await renderApp('/profile/edit', { user: buildUser({ rosterLink: 'linked' }) });

  expect(await screen.findByLabelText('Student number')).toHaveProp('readOnly', true);
});

test('the privacy notice states the college’s photo retention period', async () => {
  await renderApp('/privacy', { user: null, routes: { 'GET /privacy': { photoRetentionDays: 180 } } });

  expect(await screen.findByText('Attendance photos are deleted after 180 days.')).toBeOnTheScreen();
});
