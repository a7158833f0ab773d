import type { en } from './en';

export const id: typeof en = {
  title: 'Sesi',
  newSession: 'Sesi baru',
  editSession: 'Ubah sesi',
  saved: 'Sesi disimpan',
  phase: { upcoming: 'Akan datang', open: 'Dibuka', closed: 'Ditutup', cancelled: 'Dibatalkan' },
  checkInCount_one: '{{count, number}} presensi',
  checkInCount_other: '{{count, number}} presensi',
  empty: { title: 'Tidak ada sesi pada hari ini', message: 'Pilih hari lain, atau tambahkan sesi.' },
  noAreas: {
    title: 'Buat area dulu',
    message: 'Sesi memerlukan area tempat mahasiswa presensi.',
    action: 'Tambah area',
  },
  area: 'Area',
  date: 'Tanggal',
  startTime: 'Mulai',
  endTime: 'Selesai',
  endTimeRule: 'Jam selesai harus setelah jam mulai',
  cancellation: {
    action: 'Batalkan sesi',
    title: 'Batalkan sesi ini?',
    keep: 'Pertahankan',
    done: 'Sesi dibatalkan',
    message: 'Tidak ada lagi yang bisa presensi, dan presensinya tidak dihitung. Ini tidak bisa diurungkan.',
  },
};
