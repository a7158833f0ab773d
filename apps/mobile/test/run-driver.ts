import { buildRun, START_MS } from '../../../packages/domain/test/run-factories';
import { RUN } from '../src/features/runs/run-record-kinds';

/** Stops the phone's clock at `seconds` after START_MS. */
export function freezeClock(device, seconds) {
  device.clock.getNowMs = () => START_MS + seconds * 1000;
}

/** Calls the background task with `points`, at the time of the last one. */
export function deliverPoints(device, points) {
  freezeClock(device, (points.at(-1).t - START_MS) / 1000);
  return device.hardware.executeTrackingTask(
    points.map(({ lat, lng, t, acc }) => ({ lat, lng, timeMs: t, accuracyM: acc, isMocked: false })),
  );
}

/** Stores a finished run on the phone, and resolves to its id. */
export async function saveRun(scope, { id = crypto.randomUUID(), ...overrides } = {}) {
  await scope.records.saveRecord(RUN, id, buildRun(overrides));
  return id;
}
