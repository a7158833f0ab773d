import {
  addDays,
  DAILY_TARGET_ID,
  getLocalDate,
  getTasbihDayId,
  type CustomDhikr,
  type DhikrCounts,
} from '@campus/domain';
import type { ServerContext } from '../../src/server-context.ts';
import { DEMO_REPLICA_ID, saveDemoRecords } from './demo-records.ts';

const DAILY_TARGET = 300;
const CUSTOM_DHIKR_ID = '00000000-0000-4000-8000-0000000000d1';

const CUSTOM_DHIKR: CustomDhikr = {
  title: 'Before studying',
  arabic: 'رَبِّ زِدْنِي عِلْمًا',
  transliteration: 'Rabbi zidnī ʿilmā',
  meaning: 'My Lord, give me more knowledge.',
  suggestedCount: 7,
};

/** Today is first, followed by each earlier day. */
const DAILY_COUNTS: DhikrCounts[] = [
  { subhanallah: 33, alhamdulillah: 33, 'allahu-akbar': 33, istighfar: 40 },
  { subhanallah: 99, alhamdulillah: 99, 'allahu-akbar': 99, istighfar: 100 },
  { subhanallah: 66, alhamdulillah: 66, 'allahu-akbar': 66, istighfar: 100, [CUSTOM_DHIKR_ID]: 14 },
  { subhanallah: 99, alhamdulillah: 99, 'allahu-akbar': 99, istighfar: 100, salawat: 80 },
  { subhanallah: 66, alhamdulillah: 66, 'allahu-akbar': 66, tahlil: 150 },
  { subhanallah: 33, alhamdulillah: 33, 'allahu-akbar': 33 },
  { subhanallah: 66, alhamdulillah: 66, 'allahu-akbar': 66, [CUSTOM_DHIKR_ID]: 7 },
];

export async function seedDemoDhikr(context: ServerContext, userId: string): Promise<void> {
  const today = getLocalDate(context.clock.getNowMs(), context.campusTimeZone);
  const tasbihDays = DAILY_COUNTS.map((counts, index) => ({
    id: getTasbihDayId(addDays(today, -index), DEMO_REPLICA_ID),
    data: { counts, dailyTarget: DAILY_TARGET },
  }));

  await saveDemoRecords(context, userId, 'custom_dhikr', [{ id: CUSTOM_DHIKR_ID, data: CUSTOM_DHIKR }]);
  await saveDemoRecords(context, userId, 'tasbih_day', tasbihDays);
  await saveDemoRecords(context, userId, 'dhikr_target', [
    { id: DAILY_TARGET_ID, data: { count: DAILY_TARGET } },
    { id: 'istighfar', data: { count: 100 } },
    { id: 'subhanallah', data: { count: 33 } },
  ]);
}
