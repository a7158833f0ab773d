import type { Course } from '@campus/domain';
import writeXlsxFile, { type Cell, type Row } from 'write-excel-file/node';
import type { ReportColumn, ReportStudent } from './report-columns.ts';
import { NOT_ENROLLED_MARK, type ReportLabels } from './report-labels.ts';
import { HEADER_STYLE, TEXT_STYLE } from './spreadsheet-output.ts';

export interface Report {
  course: Course;
  exportDate: string;
  labels: ReportLabels;
  columns: ReportColumn[];
  students: ReportStudent[];
}

const COLUMN_LAYOUTS = {
  studentNumber: { width: 20, align: 'left' },
  fullName: { width: 32, align: 'left' },
  meeting: { width: 4.5, align: 'center' },
  total: { width: 13, align: 'center' },
} as const;
const HEADER_HEIGHT = 96;
const BORDER_STYLE = { borderStyle: 'thin', borderColor: '#C8C8C8' } as const;
const HIGHLIGHT_STYLE = { fontWeight: 'bold', textColor: '#B4213A', backgroundColor: '#FCE6E9' } as const;

function createTitleRows({ course, exportDate, labels }: Report): Row[] {
  const details = [
    [labels.classGroup, course.classGroup],
    [labels.term, course.termName],
    [labels.lecturers, course.lecturers.map(({ fullName }) => fullName).join('; ')],
    [labels.minimum, `${course.minimumPercent}%`],
    [labels.exportDate, exportDate],
  ];
  return [
    [{ value: `${labels.title}: ${course.code} ${course.name}`, fontWeight: 'bold', fontSize: 14 }],
    ...details.map(([label, value]) => [label, { value, ...TEXT_STYLE }]),
    [],
  ];
}

function createHeaderCell({ kind, heading }: ReportColumn): Cell {
  return {
    value: heading,
    ...HEADER_STYLE,
    ...BORDER_STYLE,
    ...(kind === 'meeting' ? { textRotation: 90 } : { wrap: true }),
    align: COLUMN_LAYOUTS[kind].align,
    alignVertical: 'center',
    height: HEADER_HEIGHT,
  };
}

function createStudentCell({ kind, getValue, isHighlighted }: ReportColumn, student: ReportStudent): Cell {
  const value = getValue(student);
  const style = {
    ...BORDER_STYLE,
    ...(isHighlighted?.(student) && HIGHLIGHT_STYLE),
    align: COLUMN_LAYOUTS[kind].align,
  };
  return typeof value === 'string'
    ? { value, ...TEXT_STYLE, ...style }
    : { value: value ?? undefined, ...style };
}

function formatLegend({ marks, totals, notEnrolled }: ReportLabels): string {
  const markNames = Object.keys(marks) as (keyof typeof marks)[];
  const entries = markNames.map((name) => `${marks[name]} = ${totals[name]}`);
  return [...entries, `${NOT_ENROLLED_MARK} = ${notEnrolled}`].join(', ');
}

export function writeReportWorkbook(report: Report): Promise<Buffer> {
  const { labels, columns, students } = report;
  const topRows = [...createTitleRows(report), columns.map(createHeaderCell)];
  const studentRows = students.map((student) => columns.map((column) => createStudentCell(column, student)));
  return writeXlsxFile([...topRows, ...studentRows, [], [formatLegend(labels)]], {
    sheet: labels.title,
    orientation: 'landscape',
    columns: columns.map(({ kind }) => ({ width: COLUMN_LAYOUTS[kind].width })),
    stickyRowsCount: topRows.length,
    stickyColumnsCount: 2,
  }).toBuffer();
}
