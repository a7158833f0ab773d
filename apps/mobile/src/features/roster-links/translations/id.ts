import type { en } from './en';

export const id: typeof en = {
  title: 'Konfirmasi akun',
  noClass: 'Tanpa kelas',
  waiting_one: '{{count}} akun menunggu',
  waiting_other: '{{count}} akun menunggu',
  notice: 'Mereka belum bisa presensi di mata kuliah ini sebelum dikonfirmasi.',
  instruction: 'Konfirmasi hanya akun yang benar-benar milik mahasiswa ini.',
  confirm_one: 'Konfirmasi {{count}} akun',
  confirm_other: 'Konfirmasi {{count}} akun',
  done: 'Akun dikonfirmasi',
  differentName: 'Mendaftar sebagai {{name}}',
  contested: 'Beberapa akun memakai NIM ini',
  unverified: 'Email belum diverifikasi',
  empty: {
    title: 'Tidak ada yang menunggu',
    message: 'Akun muncul di sini jika NIM-nya ada di daftar mahasiswa tetapi emailnya tidak.',
  },
};
