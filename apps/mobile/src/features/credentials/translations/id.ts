import type { en } from './en';

export const id: typeof en = {
  code: 'Kode',
  codeRule: 'Masukkan 6 angka dari email',
  resend: 'Kirim kode baru',
  codeSent: 'Kode sedang dikirim',
  newPassword: 'Kata sandi baru',
  verification: {
    title: 'Verifikasi emailmu',
    prompt: 'Masukkan kode yang dikirim ke {{email}}.',
    enterCode: 'Masukkan kode',
    hint: 'Berlaku 30 menit. Periksa juga folder spam.',
    action: 'Verifikasi',
    done: 'Email terverifikasi',
  },
  reset: {
    title: 'Atur ulang kata sandi',
    intro: 'Masukkan email akunmu, dan kami akan mengirim kode.',
    sendCode: 'Kirim kode',
    sent: 'Jika {{email}} punya akun, kode sudah dikirim ke sana. Kode berlaku 30 menit.',
    action: 'Simpan dan masuk',
  },
  change: {
    title: 'Ganti kata sandi',
    currentPassword: 'Kata sandi saat ini',
    hint: 'Minimal 8 karakter. Akunmu akan keluar dari ponsel lain.',
    done: 'Kata sandi diganti',
  },
};
