import type { en } from './en';

export const id: typeof en = {
  title: 'Presensi',
  checkIn: 'Presensi sekarang',
  checkInAgain: 'Ulangi presensi',
  openNow: 'Sedang dibuka',
  timeLeft: 'Ditutup dalam {{duration}}',
  minutesLeft: 'mnt lagi',
  hoursLeft: 'jam lagi',
  opensIn: 'Dibuka {{duration}} lagi',
  today: 'Hari ini',
  alsoToday: 'Sesi lain hari ini',
  history: 'Riwayat',
  photo: 'Foto presensi',
  status: {
    none: 'Belum presensi',
    pending_upload: 'Menunggu unggah',
    accepted: 'Sudah presensi',
    rejected: 'Ditolak',
    refused: 'Tidak diterima',
    cancelled: 'Dibatalkan',
  },
  shortcuts: { timetable: 'Jadwal', courses: 'Kuliah', excuses: 'Izin' },
  pendingLink: {
    title: 'Menunggu konfirmasi',
    message:
      'Mata kuliahmu muncul setelah staf memastikan {{studentNumber}} adalah NIM-mu. Dosen bisa melakukannya di kelas.',
  },
  timetable: {
    openToAll: 'Terbuka untuk semua',
    emptyTitle: 'Pekan ini kosong',
    emptyMessage: 'Tidak ada sesi dalam 7 hari ke depan.',
  },
  noSessions: {
    noneOpen: 'Tidak ada sesi yang dibuka',
    title: 'Tidak ada sesi hari ini',
    message: 'Sesi muncul di sini pada hari pelaksanaannya.',
    next: 'Berikutnya: {{title}}, {{date}} pukul {{time}}',
  },
  noHistory: { title: 'Belum ada presensi', message: 'Setiap presensi muncul di sini beserta fotonya.' },
  interrupted: {
    title: 'Presensimu terhenti',
    message: 'Aplikasi tertutup saat kamera terbuka, dan {{title}} masih dibuka.',
    action: 'Lanjutkan presensi',
  },
  detail: {
    title: 'Presensi',
    area: 'Area',
    time: 'Waktu',
    distance: 'Jarak dari pusat',
    distanceValue: '{{distance}} dari {{radius}}',
    accuracy: 'Akurasi lokasi',
    accepted: 'Kehadiranmu sudah tercatat.',
    pending:
      'Tersimpan di ponsel ini dan akan terunggah sendiri. Sambungkan internet dalam 24 jam agar dihitung.',
  },
};
