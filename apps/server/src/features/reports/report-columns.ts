import {
  ATTENDANCE_OUTCOMES,
  EXCUSE_KINDS,
  type AttendanceSummary,
  type Meeting,
  type StudentAttendance,
} from '@campus/domain';
import { NOT_ENROLLED_MARK, type ReportLabels } from './report-labels.ts';
import type { CellValue } from './spreadsheet-output.ts';

export type ReportStudent = StudentAttendance & AttendanceSummary;

export interface ReportColumn {
  kind: 'studentNumber' | 'fullName' | 'meeting' | 'total';
  heading: string;
  getValue: (student: ReportStudent) => CellValue;
  isHighlighted?: (student: ReportStudent) => boolean;
}

interface ReportSession {
  id: string;
  date: string;
}

/** An excused meeting is marked by the kind of its excuse. Returns null until the meeting is held. */
function getMarkName({ outcome, excuseKind }: Meeting): keyof ReportLabels['marks'] | null {
  return outcome === 'excused' ? excuseKind : outcome;
}

function sumAbsentMinutes({ meetings }: ReportStudent): number {
  return meetings
    .filter(({ outcome }) => outcome === 'absent')
    .reduce((total, { durationMinutes }) => total + durationMinutes, 0);
}

function createMeetingColumn(
  session: ReportSession,
  meetingNumber: number,
  labels: ReportLabels,
): ReportColumn {
  const findMeeting = ({ meetings }: ReportStudent): Meeting | undefined =>
    meetings.find(({ sessionId }) => sessionId === session.id);
  return {
    kind: 'meeting',
    heading: `${meetingNumber} (${session.date})`,
    getValue(student) {
      const meeting = findMeeting(student);
      if (!meeting) return NOT_ENROLLED_MARK;
      const markName = getMarkName(meeting);
      return markName && labels.marks[markName];
    },
    isHighlighted: (student) => findMeeting(student)?.outcome === 'absent',
  };
}

function listTotalColumns(labels: ReportLabels): Omit<ReportColumn, 'kind'>[] {
  return [
    ...ATTENDANCE_OUTCOMES.map((outcome) => ({
      heading: labels.totals[outcome],
      getValue: ({ counts }: ReportStudent) => counts[outcome],
    })),
    ...EXCUSE_KINDS.map((kind) => ({
      heading: labels.totals[kind],
      getValue: ({ meetings }: ReportStudent) =>
        meetings.filter((meeting) => getMarkName(meeting) === kind).length,
    })),
    { heading: labels.absentMinutes, getValue: sumAbsentMinutes },
    { heading: labels.percent, getValue: ({ percent }) => percent },
    {
      heading: labels.eligibility,
      getValue: ({ isEligible }) => (isEligible ? labels.eligible : labels.ineligible),
      isHighlighted: ({ isEligible }) => !isEligible,
    },
  ];
}

export function listReportColumns(sessions: ReportSession[], labels: ReportLabels): ReportColumn[] {
  return [
    { kind: 'studentNumber', heading: labels.studentNumber, getValue: ({ studentNumber }) => studentNumber },
    { kind: 'fullName', heading: labels.fullName, getValue: ({ fullName }) => fullName },
    ...sessions.map((session, index) => createMeetingColumn(session, index + 1, labels)),
    ...listTotalColumns(labels).map((column) => ({ ...column, kind: 'total' as const })),
  ];
}
