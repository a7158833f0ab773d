import { addDays, DAILY_TARGET_ID, findUndoableCounter, getLocalDate, MINUTE_MS } from '@campus/domain';
import * as fc from 'fast-check';
import { CUSTOM_DHIKR, deleteCustomDhikr } from '../src/features/dhikr/dhikr-repository';
import { saveTarget } from '../src/features/targets/save-target';
import { openTasbihStore } from '../src/features/tasbih/tasbih-store';
import { loseResponse } from './test-phone';

/** The data that every phone must hold in the end, computed without the sync code. */
export function createSyncModel() {
  return {
    date: '2027-01-11',
    commandCount: 0,
    countsByDate: {},
    targets: {},
    titles: {},
    deletedIds: new Set(),
  };
}

function addToModelCount(model, dhikrId, delta) {
  const counts = (model.countsByDate[model.date] ??= {});
  counts[dhikrId] = (counts[dhikrId] ?? 0) + delta;
}

export function setNetworkMode(phone, mode) {
  phone.interceptRequest = mode === 'losingResponses' ? loseResponse : (sendRequest) => sendRequest();
  phone.device.setConditions({ isOnline: mode !== 'offline' });
}

const dhikrId = fc.constantFrom('tahlil', 'salawat');
const customId = fc.constantFrom('custom-a', 'custom-b', 'custom-c');

const COMMANDS = {
  tap: {
    weight: 4,
    parameters: { dhikrId, tapCount: fc.integer({ min: 1, max: 40 }) },
    async run(phone, model, { dhikrId, tapCount }) {
      const store = await openTasbihStore(phone.scope, phone.device.clock);
      for (let index = 0; index < tapCount; index++) store.addTap({ groupId: dhikrId, dhikrId });
      await store.saveNow();
      addToModelCount(model, dhikrId, tapCount);
    },
  },
  undo: {
    weight: 2,
    parameters: { dhikrId },
    async run(phone, model, { dhikrId }) {
      const store = await openTasbihStore(phone.scope, phone.device.clock);
      await store.reloadCounts();
      if (findUndoableCounter(store.state.getState().today.counters, dhikrId))
        addToModelCount(model, dhikrId, -1);
      store.undoTap(dhikrId);
      await store.saveNow();
    },
  },
  setTarget: {
    weight: 2,
    parameters: {
      targetId: fc.constantFrom(DAILY_TARGET_ID, 'tahlil'),
      count: fc.option(fc.integer({ min: 1, max: 60 })),
    },
    async run({ scope, device }, model, { targetId, count }) {
      await saveTarget(scope, { targetId, count }, getLocalDate(device.clock.getNowMs()));
      model.targets[targetId] = count;
    },
  },
  saveDhikr: {
    weight: 3,
    parameters: { customId, title: fc.stringMatching(/^[a-z]{1,8}$/) },
    async run({ scope }, model, { customId, title }) {
      const dhikr = { title, arabic: '', transliteration: '', meaning: '', suggestedCount: 33 };
      await scope.records.saveRecord(CUSTOM_DHIKR, customId, dhikr);
      if (!model.deletedIds.has(customId)) model.titles[customId] = title;
    },
  },
  deleteDhikr: {
    weight: 1,
    parameters: { customId },
    async run({ scope }, model, { customId }) {
      await deleteCustomDhikr(scope.records, customId);
      model.deletedIds.add(customId);
      delete model.titles[customId];
    },
  },
  setNetwork: {
    weight: 3,
    parameters: { mode: fc.constantFrom('online', 'offline', 'losingResponses') },
    run: (phone, _, { mode }) => setNetworkMode(phone, mode),
  },
  synchronize: { weight: 3, run: (phone) => phone.scope.sync.synchronize() },
  // The following commands run while its requests are in flight.
  synchronizeInBackground: { weight: 2, run: (phone) => void phone.scope.sync.synchronize() },
  restart: { weight: 2, run: (phone) => phone.restartApp() },
  advanceDate: {
    weight: 1,
    run(_, model) {
      model.date = addDays(model.date, 1);
    },
  },
};

export const commandArbitrary = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, { weight, parameters }]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), phoneIndex: fc.constantFrom(0, 1), ...parameters }),
  })),
);

/** Each command runs a minute after the previous one, so the later of two edits is unambiguous. */
export async function runCommand(phones, model, command) {
  const phone = phones[command.phoneIndex];
  const nowMs = Date.parse(`${model.date}T08:00`) + model.commandCount++ * MINUTE_MS;
  phone.device.setTime(new Date(nowMs).toISOString());
  await COMMANDS[command.name].run(phone, model, command);
}
