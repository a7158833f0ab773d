import type { en } from './en';

export const id: typeof en = {
  title: 'Pengingat',
  groups: { prayer: 'Salat', ramadan: 'Ramadan', dhikr: 'Zikir', attendance: 'Presensi' },
  kinds: {
    sahur: { title: 'Sahur', subtitle: 'Agar sempat makan' },
    imsak: { title: 'Imsak', subtitle: '10 mnt sebelum Subuh' },
    iftar: { title: 'Berbuka', subtitle: 'Saat Magrib' },
    morningDhikr: { title: 'Zikir pagi', subtitle: '{{dhikrMinutes}} mnt setelah Subuh' },
    eveningDhikr: { title: 'Zikir petang', subtitle: '{{dhikrMinutes}} mnt setelah Asar' },
    sessionOpening: { title: 'Sesi dibuka', subtitle: 'Saat kamu bisa presensi' },
    sessionClosing: {
      title: 'Sesi segera ditutup',
      subtitle: '{{closingMinutes}} mnt sebelumnya, jika kamu belum presensi',
    },
  },
  sahurLead: { title: 'Bangunkan sahur', value: '{{duration}} sebelum imsak' },
  footnote:
    'Pengingat tetap jalan saat offline. Jumlah yang disimpan ponsel terbatas, jadi buka aplikasi beberapa hari sekali.',
  noLocation: 'Pengingat salat, Ramadan, dan zikir butuh lokasi untuk menghitung waktunya.',
  denied: {
    title: 'Notifikasi nonaktif',
    message: 'Izinkan notifikasi untuk aplikasi ini di Pengaturan agar pengingat muncul.',
  },
  inexact: {
    title: 'Pengingat bisa terlambat',
    message: 'Izinkan “Alarm & pengingat” di Pengaturan agar muncul tepat waktu.',
  },
  schedulingFailed: 'Pengingat gagal dipasang. Buka ulang aplikasi untuk mencoba lagi.',
  notifications: {
    prayer: { title: 'Waktunya salat {{name}}', body: '{{name}} masuk pukul {{time}}.' },
    sahur: { title: 'Waktunya sahur', body: 'Imsak pukul {{time}}, Subuh pukul {{fajrTime}}.' },
    imsak: { title: 'Sudah imsak', body: 'Selesaikan sahurmu. Puasa dimulai saat Subuh pukul {{fajrTime}}.' },
    iftar: { title: 'Selamat berbuka', body: 'Magrib pukul {{time}}. Ketuk untuk membaca doa berbuka.' },
    morningDhikr: 'Awali harimu dengan mengingat Allah.',
    eveningDhikr: 'Luangkan beberapa menit untuk mengingat Allah sebelum matahari terbenam.',
    sessionOpening: { title: 'Presensi dibuka: {{title}}', body: 'Lakukan presensi sebelum pukul {{time}}.' },
    sessionClosing: { title: 'Kamu belum presensi: {{title}}', body: 'Sesi ditutup pukul {{time}}.' },
    renewal: {
      title: 'Lanjutkan pengingatmu',
      body: 'Buka aplikasi untuk memasang pengingat hari-hari berikutnya.',
    },
  },
};
