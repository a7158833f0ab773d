import { MINUTE_MS, offsetCoordinates, SECOND_MS } from '@campus/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createTestDevice } from '../../../test/create-test-device';
import { buildArea } from '../../../test/factories';
import { createCheckInFlow } from './check-in-flow';

const AREA = buildArea({ radiusM: 100 });

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Starts a flow whose fixes the test emits one by one. */
async function startFlow(conditions = {}) {
  const device = createTestDevice({ conditions });
  const listeners = new Set();
  device.location.watchFixes = async (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const recordCameraState = vi.fn();
  const flow = createCheckInFlow({ device, area: AREA, recordCameraState });
  flow.locateUser();
  await vi.advanceTimersByTimeAsync(0);

  async function emitFix({ distanceM, accuracyM = 10, ageMs = 0 }) {
    const fix = {
      ...offsetCoordinates(AREA, distanceM),
      accuracyM,
      isMocked: false,
      timeMs: device.clock.getNowMs() - ageMs,
    };
    for (const listener of listeners) listener(fix);
    await vi.advanceTimersByTimeAsync(0);
  }

  return { device, flow, listeners, emitFix, recordCameraState, getState: flow.store.getState };
}

test('ignores a fix 1 km away with an accuracy of 900 m, and uses the next one', async () => {
  const { emitFix, getState } = await startFlow();

  await emitFix({ distanceM: 1000, accuracyM: 900 });
  await emitFix({ distanceM: 40, accuracyM: 15 });

  expect(getState()).toMatchObject({ step: 'insideArea', fix: { accuracyM: 15 } });
});

test.each([
  { distanceM: 40, ageMs: 10 * MINUTE_MS },
  { distanceM: 300, ageMs: MINUTE_MS },
])('keeps waiting after a cached fix at $distanceM m that is $ageMs ms old', async (fix) => {
  const { emitFix, getState } = await startFlow();

  await emitFix(fix);

  expect(getState().step).toBe('locating');
});

test('takes a new fix and keeps the photo when the photo comes 3 minutes after the fix', async () => {
  const { device, emitFix, getState } = await startFlow({ cameraStatus: 'open' });
  await emitFix({ distanceM: 40, accuracyM: 10 });
  await vi.advanceTimersByTimeAsync(3 * MINUTE_MS);
  device.setConditions({ cameraStatus: 'captured' });
  await vi.advanceTimersByTimeAsync(0);

  await emitFix({ distanceM: 40, accuracyM: 20 });

  expect(getState()).toMatchObject({ step: 'preview', fix: { accuracyM: 20 } });
  expect(device.hardware.cameraLaunchCount).toBe(1);
});

test('a cancelled retake keeps the earlier photo', async () => {
  const { device, flow, emitFix, getState } = await startFlow();
  await emitFix({ distanceM: 40 });
  await vi.advanceTimersByTimeAsync(5 * SECOND_MS);
  const preview = getState();
  device.setConditions({ cameraStatus: 'cancelled' });

  await flow.takePhoto(preview.fix);

  expect(getState()).toEqual({ ...preview, step: 'preview' });
});

test('stops the location watch when aborted', async () => {
  const { flow, listeners } = await startFlow();

  flow.abort();
  await vi.advanceTimersByTimeAsync(0);

  expect(listeners.size).toBe(0);
});

test('does not open the camera after it was aborted', async () => {
  const { device, flow, emitFix } = await startFlow();
  await emitFix({ distanceM: 40 });

  flow.abort();
  await vi.advanceTimersByTimeAsync(5 * SECOND_MS);

  expect(device.hardware.cameraLaunchCount).toBe(0);
});

test('the camera stays recorded as open if the screen is destroyed beneath it', async () => {
  const { device, flow, emitFix, recordCameraState } = await startFlow();
  device.camera.takePhoto = async () => {
    flow.abort();
    return { status: 'cancelled' };
  };

  await emitFix({ distanceM: 40 });
  await vi.runAllTimersAsync();

  expect(recordCameraState).toHaveBeenLastCalledWith(true);
});
