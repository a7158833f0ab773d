import type { en } from './en';

export const id: typeof en = {
  tagline: 'Presensi, ibadah, lari, dan alat bantu untuk harimu di kampus.',
  signIn: 'Masuk',
  signUp: 'Buat akun',
  goToSignUp: 'Baru di sini? Buat akun',
  forgotPassword: 'Lupa kata sandi?',
  privacyLink: 'Cara datamu digunakan',
  email: 'Email',
  emailRule: 'Isi alamat email, misalnya nama@kampus.ac.id',
  password: 'Kata sandi',
  passwordHint: 'Minimal 8 karakter',
  fullName: 'Nama lengkap',
  studentNumber: 'NIM',
  studentNumberHint: 'Sesuai kartu mahasiswa. Dosen mengisi NIP atau NIDN.',
  studentNumberRule: 'Gunakan hanya huruf, angka, titik, garis miring, dan tanda hubung',
  unavailable: {
    title: 'Belum bisa masuk, coba lagi nanti',
    message:
      'Tasbih, lari, kalkulator, dan panduan bisa dipakai tanpa akun. Catatanmu pindah ke akunmu saat kamu masuk.',
    action: 'Lanjut tanpa akun',
  },
  revocation: {
    expired:
      'Sesimu berakhir. Data yang belum terunggah tetap tersimpan di ponsel ini sampai kamu masuk lagi.',
    deleted: 'Akunmu sudah dihapus, dan datanya dihapus dari ponsel ini.',
  },
  guestPrompt: {
    title: 'Kamu belum masuk',
    message: 'Masuk untuk presensi kuliah serta mencadangkan zikir, lari, dan catatanmu.',
  },
};
