import { join } from 'node:path';
import { formatInstant } from '@campus/domain';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { createAppRuntime } from '../src/runtime/app-runtime';
import { AppProviders } from '../src/shell/app-providers';
import { createTestDevice } from './create-test-device';
import { buildPage, buildUser } from './factories';
import { createFakeApi } from './fakes/fake-api';

function FakeDateTimePicker({ title, value, onSelect }) {
  return <TextInput aria-label={`${title} picker`} value={value} onChangeText={onSelect} />;
}

/**
 * Renders the whole app at `url` with fake devices, a fake API and Jest's fake timers.
 * `user: null` starts signed out, and `prepare(scope, device)` can store local data before the first render.
 */
export async function renderApp(
  url,
  { user = buildUser(), sessions = [], routes = {}, prepare = undefined, ...deviceOptions } = {},
) {
  jest.useFakeTimers();
  const api = createFakeApi({
    'GET /me': user,
    'GET /sessions': () => ({
      ...buildPage(sessions),
      serverTime: formatInstant(new Date(device.clock.getNowMs()), 'Asia/Jakarta'),
    }),
    'GET /checkins': buildPage([]),
    'GET /sync/records': { ...buildPage([]), endCursor: '0' },
    'POST /sync/records': null,
    ...routes,
  });
  const device = {
    ...createTestDevice({ fetch: api.fetch, ...deviceOptions }),
    DateTimePicker: FakeDateTimePicker,
  };
  const runtime = createAppRuntime(device, 'https://api.campus.example');
  await runtime.ensureStarted();
  if (user) await runtime.accounts.completeSignIn({ user, accessToken: 'access', refreshToken: 'refresh' });
  const { scope } = runtime.accounts.store.getState();
  await prepare?.(scope, device);

  await renderRouter(join(__dirname, '../src/app'), {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders runtime={runtime}>{children}</AppProviders>,
  });
  return { api, device, runtime, scope };
}

export async function pressButton(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Chooses YYYY-MM-DD or HH:mm in a DateTimeField. */
export async function pickDateTime(label, value) {
  await pressButton(new RegExp(`^${label}: `));
  await fillField(`${label} picker`, value);
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
