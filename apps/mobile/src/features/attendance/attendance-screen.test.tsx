import { act, screen } from '@testing-library/react-native';
import { buildCheckIn, buildPage, buildSession, buildUser } from '../../../test/factories';
import { neverRespond, respondWithError } from '../../../test/fakes/fake-api';
import { pressButton, renderApp } from '../../../test/render-app';

test('shows a skeleton while the sessions load', async () => {
  await renderApp('/', { routes: { 'GET /sessions': neverRespond } });

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

test('Retry loads the sessions after an error', async () => {
  const { api } = await renderApp('/', {
    routes: { 'GET /sessions': respondWithError(503, 'service_unavailable') },
  });
  await screen.findByText('This couldn’t be loaded');
  api.routes['GET /sessions'] = { ...buildPage([]), serverTime: '2027-01-11T08:10:00.000+07:00' };

  await pressButton('Retry');

  expect(await screen.findByText('No sessions today')).toBeOnTheScreen();
});

test('shows an open session’s time left', async () => {
  await renderApp('/', { now: '2027-01-11T09:16:00+07:00', sessions: [buildSession({ endTime: '09:40' })] });

  expect(await screen.findByLabelText('Closes in 24 min')).toBeOnTheScreen();
});

test('decides which session is open by the server’s clock', async () => {
  const response = {
    ...buildPage([buildSession({ startTime: '08:00' })]),
    serverTime: '2027-01-11T08:10:00.000+07:00',
  };

  await renderApp('/', { now: '2027-01-09T03:00:00+07:00', routes: { 'GET /sessions': response } });

  expect(await screen.findByText('Open now')).toBeOnTheScreen();
});

test('names the next session on a day without any', async () => {
  await renderApp('/', { sessions: [buildSession({ date: '2027-01-13', startTime: '08:00' })] });

  expect(await screen.findByText('Next: Engineering Hall, Wed, 13 Jan at 08:00')).toBeOnTheScreen();
});

test('a lecturer sees the open session that they teach', async () => {
  await renderApp('/', {
    user: buildUser({ isLecturer: true }),
    routes: { 'GET /lecturer/sessions': buildPage([buildSession({ courseName: 'Digital Electronics' })]) },
  });

  expect(await screen.findByRole('button', { name: /^Digital Electronics/ })).toBeOnTheScreen();
});

test('keeps the sessions visible under the offline banner', async () => {
  const { device } = await renderApp('/', { sessions: [buildSession()] });
  await screen.findByText('Open now');

  await act(() => device.setConditions({ isOnline: false }));

  expect(screen.getByText('Offline · last updated 11 Jan, 08:10')).toBeOnTheScreen();
  expect(screen.getByText('Open now')).toBeOnTheScreen();
});

test('a rejected history row opens its reason', async () => {
  await renderApp('/', {
    routes: { 'GET /checkins': buildPage([buildCheckIn({ status: 'rejected', rejectReason: 'Too dark' })]) },
  });

  await pressButton(/Rejected/);

  expect(await screen.findByText('Too dark')).toBeOnTheScreen();
});

test.each([
  [true, 1],
  [false, 0],
])('with isAdmin %s, shows %d Admin entries', async (isAdmin, expectedCount) => {
  await renderApp('/', { user: buildUser({ isAdmin }) });

  await screen.findByText('No sessions today');
  expect(screen.queryAllByRole('button', { name: 'Admin' })).toHaveLength(expectedCount);
});
