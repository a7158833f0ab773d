import { screen } from '@testing-library/react-native';
import { buildArea, buildCheckIn, buildPage, buildSession, buildUser } from '../../../test/factories';
import { respondWithError } from '../../../test/fakes/fake-api';
import { fillField, pickDateTime, pressButton, renderApp } from '../../../test/render-app';

function renderAdmin(path, routes = {}, options = {}) {
  return renderApp(`/admin/${path}`, {
    user: buildUser({ isAdmin: true }),
    routes: { 'GET /admin/areas': buildPage([]), ...routes },
    ...options,
  });
}

async function submitArea({ center = '-6.9, 107.6', radius = '100' }) {
  await fillField('Name', 'Library');
  await fillField('Centre', center);
  await fillField('Radius', radius);
  await pressButton('Save');
}

describe('the staff menu', () => {
  const SETUP_ROUTES = { 'GET /admin/courses': buildPage([]), 'GET /admin/areas': buildPage([buildArea()]) };

  test('marks a completed setup step', async () => {
    await renderAdmin('', SETUP_ROUTES);

    expect(await screen.findByRole('button', { name: 'Add an area Done' })).toBeOnTheScreen();
  });

  test('a setup step opens its form', async () => {
    await renderAdmin('', SETUP_ROUTES);

    await pressButton('Add a term');

    expect(await screen.findByRole('heading', { name: 'New term' })).toBeOnTheScreen();
  });

  test('counts the unconfirmed accounts of all classes', async () => {
    await renderAdmin('', {
      'GET /admin/link-requests/classes': buildPage([
        { classGroup: 'TE-1A', requestCount: 3 },
        { classGroup: 'TE-1B', requestCount: 4 },
      ]),
    });

    expect(await screen.findByRole('button', { name: /^Confirm accounts.* 7$/ })).toBeOnTheScreen();
  });
});

describe('the area form without a map', () => {
  test('saves coordinates and a radius typed with Indonesian separators', async () => {
    const { api } = await renderAdmin('areas/new', { 'POST /admin/areas': buildArea() });

    await submitArea({ center: '-6,9; 107,6', radius: '1.500' });

    await screen.findByText('Area saved');
    expect(api.getRequestBodies('POST /admin/areas')).toMatchObject([
      { lat: -6.9, lng: 107.6, radiusM: 1500 },
    ]);
  });

  test.each([
    [{ radius: '19' }, 'Enter 20 or more'],
    [{ center: 'Bandung' }, /^Enter latitude, then longitude/],
  ])('refuses %o', async (values, message) => {
    await renderAdmin('areas/new');

    await submitArea(values);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('keeps what was typed and offers Retry while offline', async () => {
    await renderAdmin('areas/new', {}, { conditions: { isOnline: false } });

    await submitArea({ radius: '75' });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Radius')).toHaveDisplayValue('75');
  });
});

describe('the session form', () => {
  test('leads to the area form when there is no area', async () => {
    await renderAdmin('sessions/new');

    await pressButton('Add an area');

    expect(await screen.findByRole('heading', { name: 'New area' })).toBeOnTheScreen();
  });

  test('refuses an end before the start', async () => {
    await renderAdmin('sessions/new', { 'GET /admin/areas': buildPage([buildArea({ name: 'Library' })]) });
    await pressButton('Area: Choose');
    await pressButton('Library', 'radio');
    await pickDateTime('Start', '10:00');
    await pickDateTime('End', '09:00');

    await pressButton('Save');

    expect(await screen.findByText('The end must be after the start')).toBeOnTheScreen();
  });
});

describe('reviewing a check-in', () => {
  async function openReview(overrides) {
    const session = buildSession();
    await renderAdmin(`sessions/${session.id}`, {
      [`GET /admin/sessions/${session.id}`]: session,
      [`GET /admin/sessions/${session.id}/checkins`]: buildPage([
        buildCheckIn({ fullName: 'Budi', ...overrides }),
      ]),
    });
    await pressButton(/Budi/);
  }

  test('explains a flag', async () => {
    await openReview({ flags: ['shared_device'] });

    expect(
      screen.getByText('Another account checked in to this session from the same phone.'),
    ).toBeOnTheScreen();
  });

  test('Reject requires a reason', async () => {
    await openReview({});
    await pressButton('Reject');

    await pressButton('Reject check-in');

    expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  });
});

test('explains why the last administrator cannot resign', async () => {
  const user = buildUser({ fullName: 'Ratna', isAdmin: true });
  await renderAdmin('users', {
    'GET /admin/users': buildPage([user]),
    [`PUT /admin/users/${user.id}/admin`]: respondWithError(409, 'last_administrator'),
  });
  await pressButton(/Ratna/);

  await pressButton('Remove administrator role');

  expect(await screen.findByText(/needs at least one administrator/)).toBeOnTheScreen();
});
