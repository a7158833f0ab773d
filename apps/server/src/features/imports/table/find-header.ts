import { COLUMN_HEADINGS, listTemplateColumns, type ImportColumn, type ImportKind } from '@campus/domain';
import { HEADER_SEARCH_ROW_COUNT, toKeyword } from './sheet.ts';

/** Accepted besides COLUMN_HEADINGS. When a file has several headings of one column, the earliest here is used. */
const HEADING_ALIASES: Record<ImportColumn, string[]> = {
  studentNumber: [
    'Student No',
    'Student ID',
    'Nomor Induk Mahasiswa',
    'Nomor Induk',
    'No Induk',
    'NPM',
    'NRP',
  ],
  fullName: ['Nama Mahasiswa', 'Nama Lengkap', 'Student Name', 'Name'],
  classGroup: ['Class Group', 'Nama Kelas', 'Rombel'],
  email: ['E-mail Address', 'Student E-mail', 'Alamat Email', 'Email Mahasiswa', 'Surel'],
  courseCode: ['Kode Mata Kuliah', 'Kode Matkul', 'Code', 'Kode'],
  courseName: ['Nama Mata Kuliah', 'Nama MK', 'Matkul', 'Course', 'Subject', 'Name', 'Nama'],
  weekday: ['Weekday'],
  startTime: ['Start Time', 'Waktu Mulai', 'Mulai'],
  endTime: ['End Time', 'Waktu Selesai', 'Selesai'],
  timeRange: ['Pukul', 'Jam Kuliah', 'Jam', 'Hours'],
  areaName: ['Location', 'Lokasi', 'Room', 'Ruang', 'Ruangan', 'Tempat', 'Building', 'Gedung'],
  lecturerEmails: ['Lecturer E-mails', 'E-mail', 'Lecturer', 'Lecturers', 'Dosen', 'Dosen Pengampu'],
  lateAfterMinutes: ['Late After', 'Toleransi', 'Toleransi Keterlambatan', 'Batas Terlambat'],
};

export interface Header {
  rowIndex: number;
  /** The keyword of each cell in the header's row. */
  keywords: string[];
  columnIndexes: Map<ImportColumn, number>;
}

function listKeywords(column: ImportColumn): string[] {
  return [...Object.values(COLUMN_HEADINGS[column]), ...HEADING_ALIASES[column]].map(toKeyword);
}

function matchColumns(keywords: string[], kind: ImportKind): Header['columnIndexes'] {
  const columns = listTemplateColumns(kind, 'en').map(({ column }) => column);
  if (kind === 'timetable') columns.push('timeRange');

  const columnIndexes: Header['columnIndexes'] = new Map();
  for (const column of columns) {
    const keyword = listKeywords(column).find((candidate) => keywords.includes(candidate));
    if (keyword) columnIndexes.set(column, keywords.indexOf(keyword));
  }
  if (columnIndexes.has('startTime')) columnIndexes.delete('timeRange');
  return columnIndexes;
}

/** Returns the first of the rows with the most known headings. It has no columns when no row has any. */
export function findHeader(rows: string[][], kind: ImportKind): Header {
  let header: Header = { rowIndex: 0, keywords: [], columnIndexes: new Map() };
  for (const [rowIndex, cells] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const keywords = cells.map(toKeyword);
    const columnIndexes = matchColumns(keywords, kind);
    if (columnIndexes.size > header.columnIndexes.size) header = { rowIndex, keywords, columnIndexes };
  }
  return header;
}

export function listMissingColumns({ columnIndexes }: Header, kind: ImportKind): ImportColumn[] {
  const presentColumns = [...columnIndexes.keys()];
  if (columnIndexes.has('timeRange')) presentColumns.push('startTime', 'endTime');
  return listTemplateColumns(kind, 'en')
    .filter(({ column, isRequired }) => isRequired && !presentColumns.includes(column))
    .map(({ column }) => column);
}

export function findDuplicateColumn({ keywords, columnIndexes }: Header): ImportColumn | undefined {
  return [...columnIndexes].find(([, index]) => keywords.lastIndexOf(keywords[index] ?? '') !== index)?.[0];
}
