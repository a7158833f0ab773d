import type { en } from './en';

export const id: typeof en = {
  title: 'Privasi',
  intro:
    'Aplikasi dan server ini dikelola kampusmu. Semua data dikirim terenkripsi, dan tidak dijual atau dipakai untuk iklan.',
  account: {
    title: 'Akun',
    text: 'Nama, NIM, email, program studi, dan foto profil dipakai untuk mengenalimu. Admin bisa melihatnya; dosenmu melihat nama, NIM, dan emailmu.',
  },
  attendance: {
    title: 'Presensi',
    text: 'Foto, posisi, waktu, dan ID acak aplikasi ini menjadi bukti kehadiranmu. Admin dan dosen mata kuliah terkait bisa melihat presensi dan izinmu.',
  },
  personal: {
    title: 'Ibadah, lari, dan catatan servis',
    text: 'Data ini dicadangkan agar bisa dipulihkan di ponsel baru. Staf tidak pernah bisa melihatnya.',
  },
  sensors: {
    title: 'Lokasi dan kamera',
    text: 'Lokasi hanya dibaca untuk presensi dan lari, dan kamera hanya untuk foto presensi. Peta dimuat dari Google atau Apple.',
  },
  usage: {
    title: 'Jumlah pemakaian',
    text: 'Presensi, lari yang selesai, dan target yang tercapai dihitung per hari, tanpa identitas, foto, atau posisimu.',
  },
  retention: {
    title: 'Berapa lama',
    text: 'Datamu disimpan sampai kamu menghapus akun di Profil, tempat kamu juga bisa mengunduhnya. Kampus tetap menyimpan daftar mahasiswanya.',
    photos_one: 'Foto presensi dihapus setelah {{count}} hari.',
    photos_other: 'Foto presensi dihapus setelah {{count}} hari.',
  },
  download: 'Unduh data saya',
  deletion: {
    action: 'Hapus akun',
    title: 'Hapus akunmu?',
    done: 'Akunmu sudah dihapus',
    message:
      'Profil, presensi, foto, izin, lari, catatan ibadah, dan catatan servismu dihapus permanen dari server dan semua ponselmu.',
    attendanceWarning:
      'Namamu tetap ada di daftar kampus, jadi semua pertemuan yang kamu hadiri atau izinkan akan dihitung alpa.',
  },
};
