import { offsetCoordinates, SECOND_MS } from '@campus/domain';
import { act, screen } from '@testing-library/react-native';
import { buildCheckIn, buildPage, buildSession } from '../../../test/factories';
import { neverRespond, respondWithError } from '../../../test/fakes/fake-api';
import { CAMPUS_CENTER } from '../../../test/fakes/fake-hardware';
import { advanceTime, pressButton, renderApp } from '../../../test/render-app';

function renderCheckIn({ session = buildSession(), ...options } = {}) {
  return renderApp(`/check-in/${session.id}`, { sessions: [session], ...options });
}

test.each([
  [{ locationAccess: 'denied' }, 'Allow location access'],
  [{ locationAccess: 'approximate' }, 'Turn on precise location'],
  [{ locationAccess: 'disabled' }, 'Location is turned off'],
  [{ cameraStatus: 'denied' }, 'Allow camera access'],
])('with %o, shows "%s" and offers Settings', async (conditions, title) => {
  await renderCheckIn({ conditions });

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test.each([
  [{ accuracyM: 51 }, 'Finding your location'],
  [{ isLocationMocked: true }, 'Turn off your mock location app, then try again.'],
  [
    { position: offsetCoordinates(CAMPUS_CENTER, 100.3) },
    'You are 101 m from Engineering Hall. Move within 100 m to check in.',
  ],
  [{ position: offsetCoordinates(CAMPUS_CENTER, 100) }, 'Submit check-in'],
  [{ cameraStatus: 'open' }, 'You’re inside the 100 m area'],
  [{ cameraStatus: 'cancelled' }, 'A photo is still needed'],
  [{ cameraStatus: 'unavailable' }, 'The camera didn’t open'],
])('with %j, shows "%s"', async (conditions, expectedText) => {
  await renderCheckIn({ conditions });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('gives up after 20 s without an accurate fix', async () => {
  await renderCheckIn({ conditions: { accuracyM: 51 } });
  await screen.findByText('Finding your location');

  await advanceTime(20 * SECOND_MS);

  expect(screen.getByText('Location too inaccurate, move to open sky')).toBeOnTheScreen();
});

test('continues by itself after the permission is granted in Settings', async () => {
  const { device } = await renderCheckIn({ conditions: { locationAccess: 'denied' } });
  await pressButton('Open settings');

  device.setConditions({ locationAccess: 'granted' });
  await act(device.returnToForeground);

  expect(await screen.findByText('Submit check-in')).toBeOnTheScreen();
});

test('Retake opens the camera again', async () => {
  const { device } = await renderCheckIn();

  await pressButton('Retake');

  await screen.findByText('Submit check-in');
  expect(device.hardware.cameraLaunchCount).toBe(2);
});

test.each([
  [{ endTime: '08:05' }, 'This session has closed'],
  [{ startTime: '09:00' }, 'This session isn’t open yet'],
  [{ isCancelled: true }, 'This session was cancelled'],
])('at 08:10, a session with %o shows "%s"', async (overrides, title) => {
  await renderCheckIn({ session: buildSession(overrides) });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('shows "Already checked in" when the history has an accepted check-in', async () => {
  const session = buildSession();

  await renderCheckIn({
    session,
    routes: { 'GET /checkins': buildPage([buildCheckIn({ sessionId: session.id })]) },
  });

  expect(await screen.findByText('Already checked in')).toBeOnTheScreen();
});

test.each([
  ['Uploading', neverRespond],
  ['Waiting to upload', respondWithError(503, 'service_unavailable')],
  ['Not accepted', respondWithError(422, 'outside_window')],
  ['You’re checked in', ({ body }) => buildCheckIn({ id: JSON.parse(body.get('checkIn')).id })],
])('after Submit, shows "%s" according to the response', async (title, response) => {
  await renderCheckIn({ routes: { 'POST /checkins': response } });

  await pressButton('Submit check-in');

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});
