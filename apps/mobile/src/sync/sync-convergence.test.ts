import * as fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../../../server/test/campus-fixture';
import { createUser } from '../../../server/test/factories/user-factories';
import { commandArbitrary, createSyncModel, runCommand, setNetworkMode } from '../../test/sync-commands';
import { startTestPhone } from '../../test/test-phone';
import { CUSTOM_DHIKR } from '../features/dhikr/dhikr-repository';
import { DHIKR_TARGET } from '../features/targets/target-repository';
import { readDayCounts } from '../features/tasbih/tasbih-repository';
import { listRecords } from './record-repository';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 20_270_111);
const RUN_COUNT = 30;

async function readPhoneData({ scope: { database } }, dates) {
  const targets = await listRecords(database, DHIKR_TARGET);
  const customDhikrList = await listRecords(database, CUSTOM_DHIKR);
  const countsByDate = {};
  for (const date of dates) countsByDate[date] = await readDayCounts(database, date);
  return {
    countsByDate,
    targets: Object.fromEntries(targets.map(({ id, data }) => [id, data.count])),
    titles: Object.fromEntries(customDhikrList.map(({ id, data }) => [id, data.title])),
    outboxEntries: await database.selectFrom('outboxEntries').selectAll().execute(),
  };
}

test(
  'two phones and a new one converge after random edits, network faults and restarts',
  { timeout: 300_000 },
  async ({ campus }) => {
    const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 80, size: 'max' });

    const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
      const student = await createUser(campus);
      const phones = [await startTestPhone(campus, student), await startTestPhone(campus, student)];
      const model = createSyncModel();
      for (const command of commands) await runCommand(phones, model, command);

      for (const phone of phones) setNetworkMode(phone, 'online');
      for (const phone of phones) await phone.scope.sync.uploadNow();
      for (const phone of phones) await phone.scope.sync.synchronize();
      const newPhone = await startTestPhone(campus, student);

      const { countsByDate, targets, titles } = model;
      for (const phone of [...phones, newPhone]) {
        const phoneData = await readPhoneData(phone, Object.keys(countsByDate));
        expect(phoneData).toEqual({ countsByDate, targets, titles, outboxEntries: [] });
      }
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
);
