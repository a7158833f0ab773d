import {
  createActiveRun,
  extendActiveRun,
  finishActiveRun,
  interruptActiveRun,
  MINUTE_MS,
  pauseActiveRun,
  resumeActiveRun,
  type ActiveRun,
  type LocationFix,
  type RunPoint,
} from '@campus/domain';
import pLimit from 'p-limit';
import { sendAnalyticsEvent } from '../../api/analytics';
import type { TrackingNotification } from '../../device/run-services';
import type { AppRuntime } from '../../runtime/app-runtime';
import type { UserScope } from '../../runtime/user-scope';
import { RUN } from '../runs/run-record-kinds';
import {
  ACTIVE_RUN_KEY,
  deleteActiveRun,
  findActiveRun,
  listKeptPoints,
  storeActiveRun,
} from './active-run-repository';

/** A run continues uninterrupted if the system restarts the killed app's task within this time. */
const MAX_TASK_RESTART_DELAY_MS = MINUTE_MS;

/** Changes the active run in the database, one operation at a time, and keeps the location service in step with it. */
export interface RunRecorder {
  /** Resumes the active run, or starts one if there is none. */
  startRecording(notification: TrackingNotification): Promise<void>;
  recordFixes(fixes: LocationFix[]): Promise<void>;
  pauseRun(): Promise<void>;
  /** Moves the paused run to the history, and resolves to its id. */
  finishRun(): Promise<string>;
  discardRun(): Promise<void>;
  /** Stops whatever a killed process left recording. Resolves to true if the active run is interrupted. */
  recoverRun(): Promise<boolean>;
}

function toRunPoint({ lat, lng, timeMs, accuracyM }: LocationFix): RunPoint {
  return { lat, lng, t: timeMs, acc: Math.ceil(accuracyM) };
}

export function createRunRecorder({ device, publicApi }: AppRuntime, scope: UserScope): RunRecorder {
  const { backgroundTracking, clock, system } = device;
  const { database, queryClient, records } = scope;
  const runExclusively = pLimit(1);
  // The system's task registration outlives a killed process, so it cannot reveal an interruption.
  let isTrackingInThisProcess = false;

  function changeActiveRun<Result>(operation: (run: ActiveRun | null) => Promise<Result>): Promise<Result> {
    return runExclusively(async () => operation(await findActiveRun(database))).finally(
      () => void queryClient.invalidateQueries({ queryKey: [ACTIVE_RUN_KEY] }),
    );
  }

  function stopTracking(): Promise<void> {
    isTrackingInThisProcess = false;
    return backgroundTracking.stopTracking();
  }

  async function stopOrphanedTracking(run: ActiveRun | null): Promise<void> {
    if (run?.status === 'recording') await storeActiveRun(database, interruptActiveRun(run));
    await stopTracking();
  }

  function canContinueRecording({ status, recordedUntilMs }: ActiveRun): boolean {
    const isRecent = clock.getNowMs() - recordedUntilMs <= MAX_TASK_RESTART_DELAY_MS;
    return status === 'recording' && (isTrackingInThisProcess || isRecent);
  }

  scope.subscribeToClose(() => runExclusively(stopTracking));

  return {
    startRecording: (notification) =>
      changeActiveRun(async (storedRun) => {
        if (storedRun?.status === 'recording') return;
        await backgroundTracking.startTracking(notification);
        isTrackingInThisProcess = true;
        const nowMs = clock.getNowMs();
        const run = storedRun
          ? resumeActiveRun(storedRun, nowMs)
          : createActiveRun(system.createUuid(), nowMs);
        await storeActiveRun(database, { run, keptPoints: [] });
      }),
    recordFixes: (fixes) =>
      changeActiveRun(async (run) => {
        if (!run || !canContinueRecording(run)) return stopOrphanedTracking(run);
        isTrackingInThisProcess = true;
        await storeActiveRun(database, extendActiveRun(run, fixes.map(toRunPoint), clock.getNowMs()));
      }),
    pauseRun: () =>
      changeActiveRun(async (run) => {
        if (run?.status === 'recording')
          await storeActiveRun(database, pauseActiveRun(run, clock.getNowMs()));
        await stopTracking();
      }),
    finishRun: () =>
      changeActiveRun(async (run) => {
        if (!run || run.status === 'recording') {
          throw new Error(`status must be paused or interrupted, received ${run?.status}`);
        }
        await records.runTransaction(async (transaction, writer) => {
          await writer.saveRecord(RUN, run.id, finishActiveRun(run, await listKeptPoints(transaction)));
          await deleteActiveRun(transaction);
        });
        sendAnalyticsEvent(publicApi, { name: 'run_finished', distanceM: Math.round(run.distanceM) });
        return run.id;
      }),
    discardRun: () => changeActiveRun(() => database.transaction().execute(deleteActiveRun)),
    recoverRun: () =>
      changeActiveRun(async (run) => {
        if (isTrackingInThisProcess) return false;
        await stopOrphanedTracking(run);
        return run !== null && run.status !== 'paused';
      }),
  };
}
