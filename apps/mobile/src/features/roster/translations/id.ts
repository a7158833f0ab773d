import type { en } from './en';

export const id: typeof en = {
  title: 'Daftar mahasiswa',
  search: 'Nama, NIM, atau kelas',
  import: 'Impor spreadsheet',
  newEntry: 'Tambah mahasiswa',
  editEntry: 'Ubah mahasiswa',
  saved: 'Mahasiswa disimpan',
  classGroup: 'Kelas',
  emailHint: 'Opsional. Akun yang memverifikasi email ini tertaut otomatis.',
  linked: 'Tertaut',
  linkedTo: 'Tertaut ke akun {{email}}.',
  empty: {
    title: 'Mahasiswa tidak ditemukan',
    message: 'Impor daftar mahasiswa dari CSV atau Excel, atau tambahkan satu per satu.',
  },
  unlink: {
    action: 'Lepas tautan akun',
    title: 'Lepas tautan akun ini?',
    message: 'Presensinya tidak dihitung untuk mahasiswa ini sampai ditautkan lagi.',
    done: 'Tautan dilepas',
  },
  deletion: {
    action: 'Hapus dari daftar',
    title: 'Hapus {{name}}?',
    message: 'Ia hilang dari semua mata kuliah dan laporan, termasuk yang lalu, dan izinnya dihapus.',
    done: 'Mahasiswa dihapus',
  },
};
