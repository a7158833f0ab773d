import type { en } from './en';

export const id: typeof en = {
  steps: { location: 'Lokasi', photo: 'Foto', upload: 'Unggah' },
  stepProgress: 'Langkah {{step}} dari 3',
  requestExcuse: 'Tidak bisa presensi? Ajukan izin',
  tryAgain: 'Coba lagi',
  openCamera: 'Buka kamera',
  fromCentre: 'dari pusat · akurasi ±{{accuracy}}',
  locationPurpose: 'Lokasimu menunjukkan bahwa kamu berada di area presensi.',
  locating: {
    title: 'Mencari lokasimu',
    message: 'Menunggu posisi yang akurat, paling lama {{seconds}} detik.',
    keepingPhoto: 'Fotomu tetap disimpan selagi posisimu diperiksa ulang ({{seconds}} detik).',
  },
  inaccurate: {
    title: 'Lokasi kurang akurat, pindah ke tempat terbuka',
    message: 'Presensi butuh akurasi {{limit}} atau lebih baik. Coba berdiri di dekat jendela.',
  },
  outside: {
    title: 'Kamu di luar area',
    message: 'Jarakmu {{distance}} dari {{area}}. Mendekatlah hingga {{radius}} untuk presensi.',
  },
  mocked: { title: 'Lokasi palsu terdeteksi', message: 'Matikan aplikasi lokasi palsu, lalu coba lagi.' },
  inside: { title: 'Kamu di dalam area {{radius}}', message: 'Membuka kamera…' },
  cameraCancelled: {
    title: 'Foto masih diperlukan',
    message: 'Kamu di dalam area {{radius}}. Ambil foto dirimu untuk menyelesaikan.',
  },
  cameraDenied: {
    title: 'Izinkan akses kamera',
    message: 'Foto langsung menunjukkan bahwa kamu hadir. Izinkan kamera untuk aplikasi ini di Pengaturan.',
  },
  cameraUnavailable: {
    title: 'Kamera tidak terbuka',
    message: 'Tutup aplikasi lain yang memakai kamera, lalu coba lagi.',
  },
  preview: {
    photo: 'Fotomu',
    hint: 'Pastikan wajahmu terlihat jelas.',
    distance: '{{distance}} dari pusat',
    submit: 'Kirim presensi',
    retake: 'Ulangi',
  },
  uploading: {
    title: 'Mengunggah',
    message: 'Presensimu tersimpan di ponsel ini, jadi layar ini boleh ditinggalkan.',
  },
  accepted: {
    title: 'Presensi berhasil',
    message: '{{area}} pukul {{time}}, {{distance}} dari pusat.',
    toast: 'Presensi tercatat di {{area}}',
  },
  waiting: { toast: 'Tersimpan. Akan diunggah saat online.' },
  alreadyCheckedIn: { title: 'Kamu sudah presensi', message: 'Kamu presensi di sesi ini pukul {{time}}.' },
  closed: { title: 'Sesi ini sudah ditutup', message: 'Presensi dibuka pukul {{window}}.' },
  upcoming: { title: 'Sesi ini belum dibuka', message: 'Presensi dibuka pukul {{window}} pada {{date}}.' },
  cancelled: { title: 'Sesi ini dibatalkan', message: 'Kamu tidak perlu presensi.' },
};
