import type { en } from './en';

export const id: typeof en = {
  attendanceSheet: 'Rekap presensi',
  csv: 'CSV',
  csvLabel: 'Rekap presensi sebagai CSV',
  fileName: 'Rekap-Presensi-{{code}}-{{classGroup}}',
};
