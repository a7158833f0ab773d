import type { AttendanceSession } from '@campus/domain';

export function getSessionTitle(session: AttendanceSession): string {
  return session.courseName ?? session.area.name;
}

export function formatWindow({
  startTime,
  endTime,
}: Pick<AttendanceSession, 'startTime' | 'endTime'>): string {
  return `${startTime}–${endTime}`;
}

export function getSessionSubtitle(session: AttendanceSession): string {
  return session.courseId ? `${formatWindow(session)} · ${session.area.name}` : formatWindow(session);
}
