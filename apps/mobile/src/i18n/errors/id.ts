import type { en } from './en';

export const id: typeof en = {
  unknown: 'Terjadi kesalahan. Silakan coba lagi.',
  server_unreachable: 'Fitur ini perlu terhubung ke server. Periksa internetmu lalu coba lagi.',
  invalid_request: 'Server tidak dapat menerimanya. Periksa isianmu, atau perbarui aplikasi.',
  unauthorized: 'Silakan masuk lagi.',
  forbidden: 'Akunmu tidak punya izin untuk ini.',
  https_required: 'Koneksi ke server tidak aman. Mohon laporkan ke kampus.',
  not_found: 'Data ini sudah tidak ada.',
  request_timeout: 'Koneksi terlalu lambat. Silakan coba lagi.',
  payload_too_large: 'Ukurannya terlalu besar. Berkas maksimal 10 MB.',
  unsupported_media_type: 'Jenis berkas itu tidak bisa dipakai di sini.',
  rate_limited: 'Terlalu banyak permintaan. Tunggu semenit lalu coba lagi.',
  internal_error: 'Server mengalami masalah. Silakan coba lagi nanti.',
  service_unavailable: 'Server sedang tidak tersedia. Silakan coba lagi nanti.',

  invalid_credentials: 'Email atau kata sandi salah.',
  account_deleted: 'Akun ini sudah dihapus.',
  email_taken: 'Email ini sudah punya akun. Silakan masuk.',
  last_administrator: 'Kampus perlu setidaknya satu admin. Jadikan orang lain admin terlebih dahulu.',
  too_many_attempts: 'Terlalu banyak percobaan. Tunggu sebentar lalu coba lagi.',

  already_checked_in: 'Sudah presensi',
  session_started: 'Sesi ini sudah dimulai, jadi hanya jam selesainya yang bisa diubah.',
  area_inactive: 'Area itu nonaktif. Pilih area lain.',
  session_cancelled: 'Sesi ini dibatalkan.',
  outside_area: 'Kamu berada di luar area.',
  outside_window: 'Foto tidak diambil saat sesi dibuka.',
  inaccurate_location: 'Lokasi kurang akurat, pindah ke tempat terbuka',
  mock_location: 'Lokasimu berasal dari aplikasi lokasi palsu.',
  stale_fix: 'Foto diambil lebih dari 2 menit dari pemeriksaan lokasi.',
  upload_expired: 'Tidak terunggah dalam 24 jam.',
  invalid_photo: 'Foto tidak dapat dibaca.',

  run_too_long: 'Lari lebih dari 24 jam tidak dapat diunggah.',
};
