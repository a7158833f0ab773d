import type { en } from './en';

export const id: typeof en = {
  title: 'Lari',
  startRun: 'Mulai lari',
  thisWeek: 'Pekan ini',
  runCount_one: '{{count}} kali lari',
  runCount_other: '{{count}} kali lari',
  distance: 'Jarak',
  movingTime: 'Waktu bergerak',
  averagePace: 'Pace rata-rata',
  exportGpx: 'Ekspor GPX',
  noRuns: {
    title: 'Belum ada catatan lari',
    message: 'Mulai lari untuk melihat rute, jarak, dan pace-mu di sini.',
  },
  name: { morning: 'Lari pagi', midday: 'Lari siang', afternoon: 'Lari sore', night: 'Lari malam' },
  upload: { waiting: 'Menunggu diunggah', refused: 'Hanya di ponsel ini' },
  map: { label: 'Peta rute', open: 'Buka peta', noRoute: 'Tidak ada rute yang terekam untuk lari ini.' },
  splits: {
    title: 'Per kilometer',
    kilometer: 'Km',
    pace: 'Pace /km',
    row: 'Kilometer {{kilometer}}: {{pace}} per km',
  },
  personalBests: {
    title: 'Rekor pribadi',
    fastestOneKmSeconds: '1 km tercepat',
    fastestFiveKmSeconds: '5 km tercepat',
    distanceM: 'Lari terjauh',
    setInThisRun: 'Diraih di lari ini',
    thisRun: 'Lari ini: {{value}}',
  },
  delete: {
    action: 'Hapus lari',
    title: 'Hapus lari ini?',
    message: 'Lari {{distance}} km ini beserta rutenya akan dihapus permanen.',
    done: 'Lari dihapus',
  },
};
