import { focusManager } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { createTestDevice } from '../../test/create-test-device';
import { advanceTime } from '../../test/render-app';
import { DeviceContext } from './device-context';
import { useNowMs } from './use-now';

function ClockScreen() {
  return <Text testID="seconds">{new Date(useNowMs(1000)).getSeconds()}</Text>;
}

async function renderClock() {
  jest.useFakeTimers();
  const device = createTestDevice({ now: '2027-01-11T08:10:00+07:00' });
  await renderRouter(
    { _layout: () => <Stack />, index: ClockScreen, other: () => null },
    { wrapper: ({ children }) => <DeviceContext value={device}>{children}</DeviceContext> },
  );
  return screen.getByTestId('seconds');
}

afterEach(() => focusManager.setFocused(undefined));

test('updates the time on a visible screen', async () => {
  const seconds = await renderClock();

  await advanceTime(3000);

  expect(seconds).toHaveTextContent('3');
});

test('does not update the time on a covered screen', async () => {
  const seconds = await renderClock();
  await act(async () => router.push('/other'));

  await advanceTime(3000);

  expect(seconds).toHaveTextContent('0');
});

test('does not update the time while the app is in the background', async () => {
  const seconds = await renderClock();
  focusManager.setFocused(false);

  await advanceTime(3000);

  expect(seconds).toHaveTextContent('0');
});

test('updates the time as soon as the screen is uncovered', async () => {
  const seconds = await renderClock();
  await act(async () => router.push('/other'));
  await advanceTime(3000);

  await act(async () => router.back());

  expect(seconds).toHaveTextContent('3');
});
