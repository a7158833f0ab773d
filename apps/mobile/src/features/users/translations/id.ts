import type { en } from './en';

export const id: typeof en = {
  title: 'Pengguna',
  search: 'Nama, NIM, atau email',
  administrator: 'Admin',
  lecturer: 'Dosen',
  unverified: 'Email belum diverifikasi',
  duplicateNumber: 'NIM ganda',
  duplicateExplanation: 'Akun lain memakai NIM ini. Cari NIM-nya untuk membandingkan.',
  correction: {
    action: 'Koreksi NIM',
    done: 'NIM diubah',
    linkedHint: 'NIM yang berbeda melepas tautan akun ini dari daftar mahasiswa.',
  },
  empty: { title: 'Tidak ditemukan', message: 'Periksa ejaannya, atau minta mereka membuat akun dulu.' },
  grant: {
    action: 'Jadikan admin',
    title: 'Jadikan {{name}} admin?',
    message: 'Ia bisa melihat semua presensi dan foto, serta mengubah area, sesi, dan peran.',
    done: '{{name}} sekarang admin',
  },
  revoke: {
    action: 'Cabut peran admin',
    title: 'Cabut peran admin {{name}}?',
    message: 'Aksesnya ke menu Admin langsung hilang.',
    done: '{{name}} bukan admin lagi',
  },
};
