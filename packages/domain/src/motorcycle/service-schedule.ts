import { DateTime } from 'luxon';
import { computeDayDifference } from '../common/date-ranges.ts';
import { getLocalDate } from '../common/time.ts';
import { SERVICE_INTERVALS, type TopicId } from './maintenance-topics.ts';
import type { OdometerReading, ServiceNote } from './motorcycle-records.ts';

const DUE_SOON_FRACTION = 0.8;

export type ServiceStatus = 'ok' | 'due_soon' | 'overdue';

/** The progress through a service interval, by distance or by time. */
interface IntervalProgress {
  unit: 'km' | 'day';
  /** In `unit`. Negative once the interval is exceeded. */
  remainingCount: number;
  elapsedFraction: number;
}

/** Its progress is that of the interval which is nearer to its end. */
export interface ServiceSchedule extends IntervalProgress {
  status: ServiceStatus;
  lastService: ServiceNote;
  /** `odometerKm` is null when the last service has none. */
  nextService: Pick<ServiceNote, 'date' | 'odometerKm'>;
}

interface ServiceLog {
  notes: ServiceNote[];
  odometer: OdometerReading | null;
}

/** Orders by date, then by odometer, with the latest first. */
export function compareServiceNotes(first: ServiceNote, second: ServiceNote): number {
  return (
    Date.parse(second.date) - Date.parse(first.date) || (second.odometerKm ?? -1) - (first.odometerKm ?? -1)
  );
}

/** An odometer only increases, so its highest reading is the current one. Of equal readings, the first is returned. */
export function findHighestReading<Entry extends { odometerKm: number | null }>(
  entries: Entry[],
): (Entry & { odometerKm: number }) | null {
  const readings = entries.filter(
    (entry): entry is Entry & { odometerKm: number } => entry.odometerKm !== null,
  );
  return readings.sort((first, second) => second.odometerKm - first.odometerKm)[0] ?? null;
}

function computeProgress(
  unit: IntervalProgress['unit'],
  elapsedCount: number,
  totalCount: number,
): IntervalProgress {
  return { unit, remainingCount: totalCount - elapsedCount, elapsedFraction: elapsedCount / totalCount };
}

function getServiceStatus({ remainingCount, elapsedFraction }: IntervalProgress): ServiceStatus {
  if (remainingCount < 0) return 'overdue';
  return elapsedFraction >= DUE_SOON_FRACTION ? 'due_soon' : 'ok';
}

/** Returns null until the topic has a note that is marked as a completed service. */
export function computeServiceSchedule(
  topicId: TopicId,
  { notes, odometer }: ServiceLog,
  today: string,
): ServiceSchedule | null {
  const [lastService] = notes
    .filter((note) => note.topicId === topicId && note.isCompletedService)
    .sort(compareServiceNotes);
  if (!lastService) return null;

  const { date, odometerKm } = lastService;
  const { distanceKm, monthCount } = SERVICE_INTERVALS[topicId];
  const dueTime = DateTime.fromISO(date, { zone: 'utc' }).plus({ months: monthCount });
  const dueDate = getLocalDate(dueTime.toMillis(), 'utc');
  const riddenKm = odometer && odometerKm !== null ? odometer.odometerKm - odometerKm : null;

  const byTime = computeProgress(
    'day',
    computeDayDifference(date, today),
    computeDayDifference(date, dueDate),
  );
  const byDistance = riddenKm === null ? null : computeProgress('km', riddenKm, distanceKm);
  const progress = byDistance && byDistance.elapsedFraction >= byTime.elapsedFraction ? byDistance : byTime;
  return {
    ...progress,
    status: getServiceStatus(progress),
    lastService,
    nextService: { date: dueDate, odometerKm: odometerKm === null ? null : odometerKm + distanceKm },
  };
}
