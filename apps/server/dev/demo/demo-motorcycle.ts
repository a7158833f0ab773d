import { addDays, CURRENT_ODOMETER_ID, getLocalDate, type ServiceNote } from '@campus/domain';
import type { ServerContext } from '../../src/server-context.ts';
import { saveDemoRecords } from './demo-records.ts';

type DemoNote = Pick<ServiceNote, 'topicId' | 'odometerKm' | 'text'> & { ageDays: number };

const CURRENT_ODOMETER_KM = 18_450;

// At CURRENT_ODOMETER_KM, the oil is due soon and the gear oil is overdue.
const COMPLETED_SERVICES: DemoNote[] = [
  {
    topicId: 'oil',
    ageDays: 58,
    odometerKm: 15_900,
    text: '10W-30, 0.8 litre, at the workshop by the north gate. Rp58,000.',
  },
  { topicId: 'oil', ageDays: 140, odometerKm: 13_050, text: 'Changed it myself, with a new drain washer.' },
  { topicId: 'tyres', ageDays: 6, odometerKm: 18_200, text: 'Front 29 psi, rear 33 psi.' },
  { topicId: 'brakes', ageDays: 58, odometerKm: 15_900, text: 'New front pads.' },
  { topicId: 'battery', ageDays: 30, odometerKm: null, text: '12.7 V at rest.' },
  { topicId: 'cvt_belt', ageDays: 58, odometerKm: 15_900, text: 'Cleaned. No cracks in the belt.' },
  { topicId: 'gear_oil', ageDays: 215, odometerKm: 10_100, text: '120 ml.' },
];
const OTHER_NOTES: DemoNote[] = [
  { topicId: 'oil', ageDays: 12, odometerKm: null, text: 'Level is halfway between the marks.' },
];

export async function seedDemoMotorcycle(context: ServerContext, userId: string): Promise<void> {
  const today = getLocalDate(context.clock.getNowMs(), context.campusTimeZone);
  const notes = [
    ...COMPLETED_SERVICES.map((note) => ({ ...note, isCompletedService: true })),
    ...OTHER_NOTES.map((note) => ({ ...note, isCompletedService: false })),
  ];
  const noteRecords = notes.map(({ ageDays, ...note }) => ({
    id: crypto.randomUUID(),
    data: { ...note, date: addDays(today, -ageDays) },
  }));

  await saveDemoRecords(context, userId, 'service_note', noteRecords);
  await saveDemoRecords(context, userId, 'odometer_reading', [
    { id: CURRENT_ODOMETER_ID, data: { odometerKm: CURRENT_ODOMETER_KM, date: today } },
  ]);
}
