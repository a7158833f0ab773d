import type { en } from './en';

export const id: typeof en = {
  title: 'Jadwal mingguan',
  none: 'Tanpa jadwal, mata kuliah hanya punya sesi yang ditambahkan manual.',
  newSchedule: 'Tambah jadwal',
  editSchedule: 'Ubah jadwal',
  weekday: 'Hari',
  saved: 'Jadwal disimpan',
  deletion: {
    action: 'Hapus jadwal',
    title: 'Hapus jadwal ini?',
    message: 'Sesi yang akan datang dihapus. Sesi yang sudah dimulai tetap ada.',
    done: 'Jadwal dihapus',
  },
  hours: {
    title: 'Ubah jam kuliah',
    allCourses: 'Semua mata kuliah yang dikelola',
    intro:
      'Memindahkan semua sesi mendatang dengan jam terpilih pada rentang tanggal ini, misalnya saat Ramadan.',
    startDate: 'Dari',
    endDate: 'Sampai',
    currentSlot: 'Jam saat ini',
    startTime: 'Mulai baru',
    endTime: 'Selesai baru',
    done_one: '{{count}} sesi diubah',
    done_other: '{{count, number}} sesi diubah',
    empty: {
      title: 'Tidak ada sesi mendatang',
      message: 'Jam bisa diubah setelah mata kuliah punya jadwal mingguan.',
    },
  },
};
