import type { en } from './en';

export const id: typeof en = {
  title: 'Target',
  percentOfTarget: '{{percent}}% dari target',
  streak: '{{value, number}} hari beruntun',
  noStreak: 'Belum ada runtunan',
  streakRule: {
    withTarget: 'Garis putus-putus adalah target harian. Setiap hari yang mencapainya menambah runtunan.',
    withoutTarget: 'Tanpa target harian, setiap hari yang diisi zikir menambah runtunan.',
  },
  week: {
    total: '7 hari terakhir',
    average: 'Rata-rata harian',
    empty: 'Hitung dengan tasbih, dan total tiap hari muncul di sini.',
  },
  daily: {
    title: 'Target harian',
    none: 'Belum ada target',
    set: 'Atur target harian',
    change: 'Ubah target harian',
  },
  perDhikr: {
    title: 'Target per zikir',
    new: 'Target zikir baru',
    progress: '{{value, number}} dari {{total, number}} hari ini',
    empty: { title: 'Beri target untuk satu zikir', message: 'Misalnya, istighfar 100 kali sehari.' },
  },
  form: {
    dhikr: 'Zikir',
    count: 'Jumlah per hari',
    saved: 'Target disimpan',
    clear: 'Hapus target',
    cleared: 'Target dihapus',
  },
};
