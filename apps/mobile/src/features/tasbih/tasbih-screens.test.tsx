import { DAILY_TARGET_ID } from '@campus/domain';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { advanceTime, pressButton, renderApp } from '../../../test/render-app';
import { setDatabaseReadOnly } from '../../../test/tasbih-helpers';
import { DHIKR_TARGET } from '../targets/target-repository';

async function tapTasbih(tapCount) {
  for (let index = 0; index < tapCount; index++) await pressButton('Count');
}

function renderTahlilWithTarget(targetId, count) {
  return renderApp('/worship/tasbih/tahlil', {
    prepare: (scope) => scope.records.saveRecord(DHIKR_TARGET, targetId, { count }),
  });
}

test('the last tap of each suggested count of 3 gives the strong haptic', async () => {
  const { device } = await renderApp('/worship/tasbih/astaghfirullah');

  await tapTasbih(6);

  expect(device.hardware.playedHaptics).toEqual(['tap', 'tap', 'strong', 'tap', 'tap', 'strong']);
});

test.each([DAILY_TARGET_ID, 'tahlil'])('reaching the %s target gives the strong haptic', async (targetId) => {
  const { device } = await renderTahlilWithTarget(targetId, 2);

  await tapTasbih(3);

  expect(device.hardware.playedHaptics).toEqual(['tap', 'strong', 'tap']);
});

test('a target that is reached again after Undo sends one analytics event', async () => {
  const { api } = await renderTahlilWithTarget(DAILY_TARGET_ID, 2);
  await tapTasbih(2);

  await pressButton('Undo');
  await tapTasbih(1);

  expect(api.getRequestBodies('POST /analytics/events')).toEqual([{ name: 'tasbih_target_reached' }]);
});

test('shows no progress bar without a target', async () => {
  await renderApp('/worship/tasbih/tahlil');

  await tapTasbih(1);

  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('a tap on the text counts', async () => {
  await renderApp('/worship/tasbih/tahlil');

  await fireEvent.press(await screen.findByText('There is no god but Allah.'));

  expect(screen.getByRole('button', { name: 'Count' })).toHaveAccessibilityValue({ text: '1 of 100' });
});

test('announces the count to a screen reader', async () => {
  await renderApp('/worship/tasbih/tahlil');

  await tapTasbih(2);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2');
});

test('keeps the screen awake until the tasbih closes', async () => {
  const { device } = await renderApp('/worship/tasbih/tahlil');
  await screen.findByText('Tap to count');
  expect(device.hardware.wakeLockCount).toBe(1);

  await pressButton('Back');

  expect(device.hardware.wakeLockCount).toBe(0);
});

test('today’s total returns to 0 at midnight without a tap', async () => {
  const { device } = await renderTahlilWithTarget(DAILY_TARGET_ID, 33);
  await tapTasbih(2);

  device.setTime('2027-01-12T00:00');
  await advanceTime(60_000);

  expect(await screen.findByText('0 / 33')).toBeOnTheScreen();
});

test('a failed write shows a warning until Retry succeeds', async () => {
  const { scope } = await renderApp('/worship/tasbih/tahlil');
  await screen.findByText('Tap to count');
  await setDatabaseReadOnly(scope, true);
  await tapTasbih(1);
  await screen.findByText(/taps aren’t saved yet/);
  await setDatabaseReadOnly(scope, false);

  await pressButton('Retry');

  await waitFor(() => expect(screen.queryByText(/taps aren’t saved yet/)).toBeNull());
});

test('Undo returns to the previous step of a collection', async () => {
  await renderApp('/worship/collections/ramadan/recite');
  await tapTasbih(1);
  await screen.findByText('Ramadan · 2/4');

  await pressButton('Undo');

  expect(screen.getByText('Ramadan · 1/4')).toBeOnTheScreen();
});

test('a collection continues after a skipped step', async () => {
  await renderApp('/worship/collections/ramadan/recite');
  await pressButton('Next dhikr');

  await tapTasbih(1);

  expect(screen.getByText('Ramadan · 3/4')).toBeOnTheScreen();
});

test('a completed collection can be recited again', async () => {
  await renderApp('/worship/collections/ramadan');
  await pressButton('Start reciting');
  await tapTasbih(6);
  await pressButton('Done');

  await pressButton('Recite again');

  expect(await screen.findByText('Ramadan · 1/4')).toBeOnTheScreen();
});

test.each(['/worship/tasbih/unknown', '/worship/collections/unknown/recite'])(
  '%s shows that the page does not exist',
  async (url) => {
    await renderApp(url);

    expect(await screen.findByText('This page doesn’t exist')).toBeOnTheScreen();
  },
);
