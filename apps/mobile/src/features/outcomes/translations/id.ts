import type { en } from './en';

export const id: typeof en = {
  title: 'Mata kuliah',
  meetings: 'Pertemuan',
  meetingLabel: 'Pertemuan {{number}}, {{date}}: {{outcome}}',
  outcome: { present: 'Hadir', late: 'Terlambat', excused: 'Izin', absent: 'Alpa', planned: 'Terjadwal' },
  percentLabel: 'Kehadiran {{percent}}',
  noPercent: 'Belum ada pertemuan terhitung',
  minimum: 'Minimal {{percent}}%',
  attended: 'Hadir {{attended}} dari {{held}}',
  allowance: {
    some_one: 'Sisa jatah alpa {{count}} kali',
    some_other: 'Sisa jatah alpa {{count}} kali',
    none: 'Tidak boleh alpa lagi',
    exceeded: 'Batas minimal tak tercapai',
    reached: 'Batas minimal tercapai',
  },
  lateRule: 'Presensi lebih dari {{minutes}} menit setelah mulai dihitung terlambat.',
  countingRule:
    'Izin tidak dihitung dalam persentase. Ketuk pertemuan yang alpa atau terjadwal untuk mengajukan izin.',
  noMeetings: 'Belum ada pertemuan yang dijadwalkan.',
  empty: {
    title: 'Belum ada mata kuliah',
    message: 'Mata kuliahmu muncul di sini setelah kampus menyiapkan semester.',
  },
};
