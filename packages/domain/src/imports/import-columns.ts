import type { Language } from '../common/language.ts';

export const IMPORT_KINDS = ['roster', 'timetable'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** The name of each column in templates and messages. */
export const COLUMN_HEADINGS = {
  studentNumber: { en: 'Student Number', id: 'NIM' },
  fullName: { en: 'Full Name', id: 'Nama' },
  classGroup: { en: 'Class', id: 'Kelas' },
  email: { en: 'E-mail', id: 'Email' },
  courseCode: { en: 'Course Code', id: 'Kode MK' },
  courseName: { en: 'Course Name', id: 'Mata Kuliah' },
  weekday: { en: 'Day', id: 'Hari' },
  startTime: { en: 'Start', id: 'Jam Mulai' },
  endTime: { en: 'End', id: 'Jam Selesai' },
  /** Holds both times, in a file without `startTime` and `endTime`. */
  timeRange: { en: 'Time', id: 'Waktu' },
  areaName: { en: 'Area', id: 'Area' },
  lecturerEmails: { en: 'Lecturer E-mail', id: 'Email Dosen' },
  lateAfterMinutes: { en: 'Late After (minutes)', id: 'Toleransi (menit)' },
} satisfies Record<string, Record<Language, string>>;
export type ImportColumn = keyof typeof COLUMN_HEADINGS;

interface TemplateColumn {
  column: ImportColumn;
  isRequired: boolean;
  example: string;
}

export function listTemplateColumns(kind: ImportKind, language: Language): TemplateColumn[] {
  if (kind === 'roster') {
    return [
      { column: 'studentNumber', isRequired: true, example: '0012345' },
      { column: 'fullName', isRequired: true, example: 'Siti Aminah' },
      { column: 'classGroup', isRequired: false, example: 'TE-1A' },
      { column: 'email', isRequired: false, example: 'siti@example.com' },
    ];
  }
  return [
    { column: 'courseCode', isRequired: true, example: 'EL101' },
    { column: 'courseName', isRequired: true, example: { en: 'Electronics', id: 'Elektronika' }[language] },
    { column: 'classGroup', isRequired: true, example: 'TE-1A' },
    { column: 'weekday', isRequired: true, example: { en: 'Monday', id: 'Senin' }[language] },
    { column: 'startTime', isRequired: true, example: '08:00' },
    { column: 'endTime', isRequired: true, example: '09:40' },
    { column: 'areaName', isRequired: true, example: { en: 'Main Hall', id: 'Gedung A' }[language] },
    { column: 'lecturerEmails', isRequired: false, example: 'budi@example.com' },
    { column: 'lateAfterMinutes', isRequired: false, example: '15' },
  ];
}
