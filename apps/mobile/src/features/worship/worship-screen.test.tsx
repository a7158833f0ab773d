import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildRamadanDates } from '../../../../../packages/domain/test/prayer-fixtures';
import { respondWithError } from '../../../test/fakes/fake-api';
import { createPrayerRoutes } from '../../../test/prayer-routes';
import { advanceTime, pressButton, renderApp } from '../../../test/render-app';

function renderWorshipTab(dateTime, announcedDates = {}) {
  return renderApp('/worship', {
    now: `${dateTime}+07:00`,
    routes: createPrayerRoutes({ announcements: [buildRamadanDates(announcedDates)] }),
  });
}

test.each([
  ['an ordinary morning', '2027-01-11T08:10:00', 'Dhuhr in 3 h 51 min'],
  ['the first night of Ramadan', '2027-02-07T20:24:00', 'Imsak in 8 h'],
  ['a day of fasting', '2027-02-08T17:53:00', 'Iftar in 30 min'],
  ['Eid', '2027-03-09T11:04:00', 'Dhuhr in 1 h'],
])('counts down on %s', async (_, dateTime, expectedLabel) => {
  await renderWorshipTab(dateTime);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  ['2027-01-11T08:10:00', {}, 'Ramadan in 28 days'],
  ['2027-02-07T12:00:00', {}, 'Ramadan begins tonight'],
  ['2027-02-08T12:00:00', {}, '1 Ramadan 1448 AH (estimate)'],
  ['2027-02-09T12:00:00', { firstDay: '2027-02-09' }, '1 Ramadan 1448 AH'],
  ['2027-02-08T18:30:00', {}, 'At iftar'],
  ['2027-02-27T21:00:00', {}, 'Tonight is night 21, an odd night. Seek Laylat al-Qadr.'],
  ['2027-03-09T07:00:00', { lastDay: '2027-03-08' }, 'Eid Mubarak'],
  ['2027-03-09T07:00:00', { lastDay: '2027-03-09' }, 'Ramadan log · day 30'],
])('at %s with the announcement %j, shows "%s"', async (dateTime, announcedDates, expectedText) => {
  await renderWorshipTab(dateTime, announcedDates);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('announces iftar when Maghrib arrives while the tab is open', async () => {
  await renderWorshipTab('2027-02-08T18:22:50');
  await screen.findByText('Iftar in');

  await advanceTime(11_000);

  expect(screen.getByLabelText('Time for iftar 18:23')).toBeOnTheScreen();
});

test('asks for a location instead of showing times when the campus has none', async () => {
  await renderApp('/worship', { routes: createPrayerRoutes({ location: null }) });

  await screen.findByRole('button', { name: 'Choose a location' });

  expect(screen.queryByText(/\d\d:\d\d/)).toBeNull();
});

test('Retry downloads the campus’s settings after a failure', async () => {
  const { api } = await renderApp('/worship', {
    routes: { 'GET /prayer-settings': respondWithError(503, 'service_unavailable') },
  });
  await screen.findByText(/^Connect once/);
  Object.assign(api.routes, createPrayerRoutes());

  await pressButton('Retry');

  expect(await screen.findByLabelText('Maghrib 18:21')).toBeOnTheScreen();
});

test('requests no campus settings for a guest', async () => {
  const { api, runtime } = await renderApp('/sign-in', { user: null });
  await screen.findByRole('button', { name: 'Sign in' });
  await act(() => runtime.accounts.continueAsGuest());

  await act(async () => router.navigate('/worship'));

  await screen.findByText('Where do you pray?');
  expect(api.getRequestBodies('GET /prayer-settings')).toHaveLength(0);
});
