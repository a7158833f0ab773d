import {
  addDays,
  advanceTasbihDate,
  applyCountChanges,
  findUndoableCounter,
  getCurrentCount,
  getLocalDate,
  replaceCounter,
  type Clock,
  type CountChange,
  type CounterKey,
  type TasbihState,
} from '@campus/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { readSetting } from '../../database/local-settings';
import type { UserScope } from '../../runtime/user-scope';
import { createRetryingTask } from '../../sync/retrying-task';
import { readDayCounts, saveTasbihChanges, TASBIH_COUNTERS } from './tasbih-repository';

interface TasbihStoreState {
  today: TasbihState;
  hasSaveFailed: boolean;
}

/** Applies each change in memory at once, and writes it in the background until a write succeeds. */
export interface TasbihStore {
  state: StoreApi<TasbihStoreState>;
  /** Returns the state after the tap. */
  addTap(key: CounterKey): TasbihState;
  /** Lowers the current count and the day's count. Has no effect when the group's counters are 0. */
  undoTap(groupId: string): void;
  resetCounter(key: CounterKey): void;
  resetGroup(groupId: string): void;
  /** Resolves after one attempt to write every change. A failure sets `hasSaveFailed`. */
  saveNow(): Promise<void>;
  /** Reads today's counts again, which change at midnight and with each download. */
  reloadCounts(): Promise<void>;
}

/** The day's counts are empty until `reloadCounts` is called. Screens share one store through `useTasbihStore`. */
export async function openTasbihStore(scope: UserScope, clock: Clock): Promise<TasbihStore> {
  const storedCounters = await readSetting(scope.database, TASBIH_COUNTERS);
  const state = createStore<TasbihStoreState>(() => ({
    today: { date: getLocalDate(clock.getNowMs()), counts: {}, counters: storedCounters },
    hasSaveFailed: false,
  }));
  const unsavedChanges: CountChange[] = [];
  // A reload during a write could count a change twice: as stored and as unsaved.
  const runExclusively = pLimit(1);

  const getToday = (): TasbihState => advanceTasbihDate(state.getState().today, clock.getNowMs());

  async function writeChanges(): Promise<boolean> {
    const changes = [...unsavedChanges];
    const isSaved = await saveTasbihChanges(scope, changes, state.getState().today.counters).then(
      () => true,
      () => false,
    );
    if (isSaved) unsavedChanges.splice(0, changes.length);
    state.setState({ hasSaveFailed: !isSaved });
    return isSaved;
  }

  async function readCounts(): Promise<void> {
    const { date } = getToday();
    const storedCounts = await readDayCounts(scope.database, date);
    const today = { ...getToday(), counts: applyCountChanges(storedCounts, date, unsavedChanges) };
    if (today.date !== date) return readCounts();
    state.setState({ today: replaceEqualDeep(state.getState().today, today) });
  }

  const saveTask = createRetryingTask(() => runExclusively(writeChanges));
  scope.subscribeToClose(async () => {
    if (unsavedChanges.length > 0) await saveTask.runNow();
    saveTask.stop();
  });

  function updateToday(today: TasbihState): void {
    state.setState({ today });
    void saveTask.runNow();
  }

  function setCurrentCount(
    { date, counts, counters }: TasbihState,
    key: CounterKey,
    count: number,
    changes: CountChange[],
  ): void {
    unsavedChanges.push(...changes);
    updateToday({
      date,
      counts: applyCountChanges(counts, date, changes),
      counters: replaceCounter(counters, { ...key, count, changedAtMs: clock.getNowMs(), changedDate: date }),
    });
  }

  return {
    state,
    addTap(key) {
      const today = getToday();
      const change = { date: today.date, dhikrId: key.dhikrId, delta: 1 };
      setCurrentCount(today, key, getCurrentCount(today.counters, key) + 1, [change]);
      return state.getState().today;
    },
    undoTap(groupId) {
      const today = getToday();
      const counter = findUndoableCounter(today.counters, groupId);
      if (!counter) return;
      // A counter that has no count today was carried over midnight, so its last tap belongs to the previous date.
      const date = today.counts[counter.dhikrId] ? today.date : addDays(today.date, -1);
      setCurrentCount(today, counter, counter.count - 1, [{ date, dhikrId: counter.dhikrId, delta: -1 }]);
    },
    resetCounter: (key) => setCurrentCount(getToday(), key, 0, []),
    resetGroup(groupId) {
      const today = getToday();
      updateToday({ ...today, counters: today.counters.filter((counter) => counter.groupId !== groupId) });
    },
    saveNow: saveTask.runNow,
    reloadCounts: () => runExclusively(readCounts),
  };
}
