import type { en } from './en';

export const id: typeof en = {
  title: 'Profil',
  edit: 'Ubah profil',
  saved: 'Profil disimpan',
  programme: 'Program studi',
  choosePhoto: 'Pilih foto',
  language: 'Bahasa',
  theme: 'Tema',
  followPhone: 'Ikuti ponsel',
  light: 'Terang',
  dark: 'Gelap',
  reminders: 'Pengingat',
  signOut: {
    action: 'Keluar',
    title: 'Keluar dan hapus data yang belum terkirim?',
    confirm: 'Tetap keluar',
    message:
      'Jika keluar, ini terhapus dari ponsel:\n{{losses}}\n\nAgar tidak hilang, selesaikan larimu dan sambungkan internet dulu.',
    checkIns_one: '{{count}} presensi yang belum terunggah',
    checkIns_other: '{{count}} presensi yang belum terunggah',
    records_one: '{{count}} catatan ibadah, lari, atau servis yang belum terunggah',
    records_other: '{{count}} catatan ibadah, lari, atau servis yang belum terunggah',
    activeRun: 'Lari yang sedang direkam',
  },
};
