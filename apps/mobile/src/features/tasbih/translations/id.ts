import type { en } from './en';

export const id: typeof en = {
  count: 'Hitung',
  countValue: '{{value, number}} dari {{total, number}}',
  tapHint: 'Ketuk layar',
  ofTotal: 'dari {{total, number}}',
  round: 'Putaran {{value, number}}',
  dailyTotal: 'Total hari ini',
  dhikrTotal: 'Target zikir ini',
  undo: 'Urungkan',
  reset: 'Reset',
  dailyTargetReached: 'Target hari ini tercapai',
  dhikrTargetReached: 'Target zikir ini tercapai',
  saveFailed:
    'Ketukan terakhir belum tersimpan. Biarkan aplikasi terbuka, lalu kosongkan sebagian penyimpanan.',
  stepPosition: '{{collection}} · {{value}}/{{total}}',
  previousStep: 'Zikir sebelumnya',
  nextStep: 'Zikir berikutnya',
  finish: 'Akhiri',
  completion: { title: 'Rangkaian zikir selesai', message: 'Semoga Allah menerima zikir ini.' },
};
