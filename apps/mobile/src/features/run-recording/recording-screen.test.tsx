import { SECOND_MS } from '@campus/domain';
import { act, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp } from '../../../test/render-app';
import { hasActiveRun } from './active-run-repository';

async function recordRun(durationSeconds) {
  const app = await renderApp('/run');
  await pressButton('Start run');
  await pressButton('Start');
  await screen.findByRole('button', { name: 'Pause' });
  await advanceTime(durationSeconds * SECOND_MS);
  return app;
}

async function openFinishSheet() {
  await pressButton('Pause');
  await pressButton('Finish');
}

test.each([
  [{ accuracyM: 30 }, 'GPS ready'],
  [{ accuracyM: 31 }, 'Weak GPS signal'],
  [{ locationAccess: 'approximate' }, 'Turn on precise location'],
  [{ locationAccess: 'disabled' }, 'Location is turned off'],
])('with %j, shows "%s" before the start', async (conditions, expectedText) => {
  await renderApp('/run/record', { conditions });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('offers Start after the permission is granted in Settings', async () => {
  const { device } = await renderApp('/run/record', { conditions: { locationAccess: 'denied' } });
  await pressButton('Open settings');

  device.setConditions({ locationAccess: 'granted' });
  await act(device.returnToForeground);

  expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('shows an error and no recording when the system refuses the location service', async () => {
  await renderApp('/run/record', { conditions: { isTrackingRefused: true } });

  await pressButton('Start');

  expect(await screen.findByText(/^Your phone didn’t let recording start/)).toBeOnTheScreen();
  expect(screen.queryByText('Recording run')).not.toBeOnTheScreen();
});

test('the tracking notification is in the user’s language', async () => {
  const { device } = await renderApp('/run/record', { languageCodes: ['id'] });

  await pressButton('Mulai');
  await screen.findByRole('button', { name: 'Jeda' });

  expect(device.hardware.trackingNotification.title).toBe('Merekam larimu');
});

test('warns when no accurate fix arrives for over 15 s', async () => {
  const { device } = await recordRun(5);

  device.setConditions({ accuracyM: 80 });
  await advanceTime(17 * SECOND_MS);

  expect(screen.getByText('GPS signal lost')).toBeOnTheScreen();
});

test('has no Finish button while recording', async () => {
  await recordRun(1);

  expect(screen.queryByRole('button', { name: 'Finish' })).not.toBeOnTheScreen();
});

test.each([
  [20, 'Save this short run?'],
  [31, 'Finish this run?'],
])('after %d s, Finish asks "%s"', async (durationSeconds, expectedTitle) => {
  await recordRun(durationSeconds);

  await openFinishSheet();

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('a discarded short run is not in the history', async () => {
  await recordRun(5);
  await openFinishSheet();

  await pressButton('Discard run');

  expect(await screen.findByText('No runs yet')).toBeOnTheScreen();
});

test('a longer run is kept unless discarding it is confirmed', async () => {
  const { device, scope } = await recordRun(31);
  device.dialogs.isConfirming = false;
  await openFinishSheet();

  await pressButton('Discard run');
  await advanceTime(SECOND_MS);

  expect(await hasActiveRun(scope.database)).toBe(true);
});

test('the banner on another tab returns to the run', async () => {
  await recordRun(5);
  await pressButton('Back');
  await pressButton('Attendance', 'tab');

  await pressButton(/^Recording run/);

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});
