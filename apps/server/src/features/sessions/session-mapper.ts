import { formatInstant, getTimeOfDay, type AttendanceSession, type StaffSession } from '@campus/domain';
import type { SessionRow, StaffSessionRow } from './session-repository.ts';

export function toSession(row: SessionRow, timeZone: string): AttendanceSession {
  const startsAt = formatInstant(row.startsAt, timeZone);
  const endsAt = formatInstant(row.endsAt, timeZone);
  return {
    id: row.id,
    courseId: row.courseId,
    courseName: row.courseName,
    classGroup: row.classGroup,
    areaId: row.areaId,
    date: row.date,
    startTime: getTimeOfDay(startsAt),
    endTime: getTimeOfDay(endsAt),
    startsAt,
    endsAt,
    isCancelled: row.isCancelled,
    createdBy: row.createdBy,
    area: {
      id: row.areaId,
      name: row.areaName,
      lat: row.lat,
      lng: row.lng,
      radiusM: row.radiusM,
      active: row.isAreaActive,
    },
  };
}

export function toStaffSession(row: StaffSessionRow, timeZone: string): StaffSession {
  return { ...toSession(row, timeZone), checkInCount: row.checkInCount };
}
