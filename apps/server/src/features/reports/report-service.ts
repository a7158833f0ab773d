import { summarizeAttendance, type SpreadsheetOptions } from '@campus/domain';
import { getCampusDate } from '../../campus-time.ts';
import type { ServerContext } from '../../server-context.ts';
import type { Actor } from '../auth/auth-repository.ts';
import { getManagedCourse } from '../courses/course-service.ts';
import { listCourseAttendance } from '../outcomes/outcome-service.ts';
import { listStaffSessions } from '../sessions/session-service.ts';
import { listReportColumns } from './report-columns.ts';
import { REPORT_LABELS } from './report-labels.ts';
import { writeReportWorkbook, type Report } from './report-workbook.ts';
import type { SpreadsheetFile } from './send-spreadsheet.ts';
import { writeCsv } from './spreadsheet-output.ts';

/** Other programs read the CSV file, so it has no title or legend. */
function writeReportCsv({ columns, students }: Report): Buffer {
  return writeCsv([
    columns.map(({ heading }) => heading),
    ...students.map((student) => columns.map(({ getValue }) => getValue(student))),
  ]);
}

export async function exportCourseReport(
  context: ServerContext,
  actor: Actor,
  courseId: string,
  { format, language }: SpreadsheetOptions,
): Promise<SpreadsheetFile> {
  const course = await getManagedCourse(context, actor, courseId);
  const { items: sessions } = await listStaffSessions(context, actor, { courseId });
  const { items: students } = await listCourseAttendance(context, actor, courseId);

  const labels = REPORT_LABELS[language];
  const countedSessions = sessions.filter(({ isCancelled }) => !isCancelled);
  const report: Report = {
    course,
    exportDate: getCampusDate(context),
    labels,
    columns: listReportColumns(countedSessions, labels),
    students: students.map((student) => ({
      ...student,
      ...summarizeAttendance(student.meetings, course.minimumPercent),
    })),
  };
  return {
    baseName: `${labels.title} ${course.code} ${course.classGroup}`,
    format,
    content: format === 'csv' ? writeReportCsv(report) : await writeReportWorkbook(report),
  };
}
