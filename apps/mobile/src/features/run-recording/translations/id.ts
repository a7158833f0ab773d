import type { en } from './en';

export const id: typeof en = {
  title: 'Rekam lari',
  start: 'Mulai',
  pause: 'Jeda',
  resume: 'Lanjutkan',
  finish: 'Selesai',
  locationPurpose: 'Lokasimu diperlukan untuk menggambar rute dan mengukur jaraknya.',
  status: { recording: 'Merekam lari', paused: 'Lari dijeda', interrupted: 'Rekaman terhenti' },
  gps: {
    searching: 'Mencari GPS…',
    weak: 'Sinyal GPS lemah',
    ready: 'GPS siap',
    tracking: 'Sinyal GPS baik',
    lost: 'Sinyal GPS hilang',
  },
  notice: {
    weak: 'Pindah ke tempat terbuka. Jarak baru dihitung setelah sinyal membaik.',
    lost: 'Waktu tetap dihitung. Jarak akan menyusul saat sinyal kembali.',
    interrupted: 'Rekaman berhenti pada {{time}}, saat aplikasi tertutup. Larimu sampai saat itu aman.',
    startFailed: 'Ponselmu menolak memulai rekaman. Biarkan aplikasi terbuka, lalu coba lagi.',
  },
  notification: { title: 'Merekam larimu', body: 'Ketuk untuk membuka aplikasi dan melihat progresmu.' },
  finishSheet: {
    title: 'Selesaikan lari ini?',
    shortTitle: 'Simpan lari singkat ini?',
    shortMessage: 'Kurang dari 30 detik atau 10 meter, jadi mungkin dimulai tanpa sengaja.',
    save: 'Simpan lari',
    cancel: 'Nanti dulu',
    saved: 'Lari tersimpan',
  },
  discard: {
    action: 'Buang rekaman',
    title: 'Buang rekaman lari ini?',
    message: 'Rute, jarak, dan waktunya akan hilang.',
  },
};
