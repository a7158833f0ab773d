import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { createBackgroundTrackingAdapter } from './background-tracking-adapter';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

function defineTask() {
  const task = jest.fn();
  createBackgroundTrackingAdapter().defineTask(task);
  const [taskName, executeTask] = TaskManager.defineTask.mock.lastCall;
  return { task, taskName, executeTask };
}

test('passes a batch of locations to the task as fixes', async () => {
  const { task, executeTask } = defineTask();
  const location = { coords: { latitude: -6.9, longitude: 107.6, accuracy: 8 }, timestamp: 1000.4 };

  await executeTask({ data: { locations: [location] }, error: null });

  expect(task).toHaveBeenCalledWith([{ lat: -6.9, lng: 107.6, accuracyM: 8, isMocked: false, timeMs: 1000 }]);
});

test('passes an error event to the task as an empty batch', async () => {
  const { task, executeTask } = defineTask();

  await executeTask({ data: null, error: { code: 0, message: 'kCLErrorLocationUnknown' } });

  expect(task).toHaveBeenCalledWith([]);
});

test('starts the defined task as a foreground service without a distance filter', async () => {
  const { taskName } = defineTask();

  await createBackgroundTrackingAdapter().startTracking({ title: 'Recording your run', body: 'Tap to open' });

  expect(Location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
    taskName,
    { distanceInterval: 0, foregroundService: { notificationTitle: 'Recording your run' } },
  ]);
});

test('does not stop a task that is not started', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await createBackgroundTrackingAdapter().stopTracking();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
