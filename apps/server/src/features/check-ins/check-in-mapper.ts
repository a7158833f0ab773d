import { formatInstant, type CheckIn } from '@campus/domain';
import type { CheckInRow } from './check-in-repository.ts';

export function toCheckIn(row: Pick<CheckInRow, keyof CheckIn>, timeZone: string): CheckIn {
  return {
    id: row.id,
    userId: row.userId,
    sessionId: row.sessionId,
    areaName: row.areaName,
    radiusM: row.radiusM,
    lat: row.lat,
    lng: row.lng,
    accuracyM: row.accuracyM,
    distanceM: row.distanceM,
    photoKey: row.photoKey,
    takenAt: formatInstant(row.takenAt, timeZone),
    status: row.status,
    rejectReason: row.rejectReason,
  };
}
