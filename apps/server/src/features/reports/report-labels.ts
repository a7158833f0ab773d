import type { Language } from '@campus/domain';

const en = {
  title: 'Attendance',
  classGroup: 'Class',
  term: 'Term',
  lecturers: 'Lecturers',
  minimum: 'Minimum attendance',
  exportDate: 'Exported on',
  studentNumber: 'Student Number',
  fullName: 'Full Name',
  totals: {
    present: 'Present',
    late: 'Late',
    excused: 'Excused',
    absent: 'Absent',
    sick: 'Sick',
    permitted: 'Permitted',
    technical: 'Technical problem',
  },
  marks: { present: 'P', late: 'L', absent: 'A', sick: 'ES', permitted: 'EP', technical: 'ET' },
  notEnrolled: 'Not enrolled',
  absentMinutes: 'Absent minutes',
  percent: 'Attendance (%)',
  eligibility: 'Eligible',
  eligible: 'Yes',
  ineligible: 'No',
};

export type ReportLabels = typeof en;

const id: ReportLabels = {
  title: 'Rekap Presensi',
  classGroup: 'Kelas',
  term: 'Semester',
  lecturers: 'Dosen',
  minimum: 'Kehadiran minimum',
  exportDate: 'Tanggal ekspor',
  studentNumber: 'NIM',
  fullName: 'Nama',
  totals: {
    present: 'Hadir',
    late: 'Terlambat',
    excused: 'Berhalangan',
    absent: 'Alpa',
    sick: 'Sakit',
    permitted: 'Izin',
    technical: 'Kendala teknis',
  },
  marks: { present: 'H', late: 'T', absent: 'A', sick: 'S', permitted: 'I', technical: 'K' },
  notEnrolled: 'Tidak terdaftar',
  absentMinutes: 'Menit alpa',
  percent: 'Kehadiran (%)',
  eligibility: 'Memenuhi syarat',
  eligible: 'Ya',
  ineligible: 'Tidak',
};

export const REPORT_LABELS: Record<Language, ReportLabels> = { en, id };

// An en dash, because a CSV cell that starts with a hyphen is escaped as a formula.
export const NOT_ENROLLED_MARK = '–';
