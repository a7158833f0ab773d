import type { en } from './en';

export const id: typeof en = {
  title: 'Semester',
  newTerm: 'Semester baru',
  editTerm: 'Ubah semester',
  saved: 'Semester disimpan',
  missing: {
    title: 'Buat semester dulu',
    message: 'Mata kuliah dan sesinya memerlukan tanggal dan hari libur semester.',
    action: 'Tambah semester',
  },
  empty: {
    title: 'Belum ada semester',
    message: 'Semester menentukan rentang tanggal jadwal mingguan membuat sesi.',
  },
  name: 'Nama',
  startDate: 'Hari pertama',
  endDate: 'Hari terakhir',
  endDateRule: 'Pilih hari sesudahnya, maksimal setahun',
  minimum: 'Kehadiran minimal',
  minimumSummary: 'Kehadiran minimal {{percent}}%',
  holidays: 'Hari libur',
  holidaysHint: 'Jadwal mingguan melewati hari-hari ini. Sesi yang sudah dimulai tidak berubah.',
  addHoliday: 'Tambah hari libur',
  removeHoliday: 'Hapus {{date}}',
  deletion: {
    action: 'Hapus semester',
    title: 'Hapus {{name}}?',
    message: 'Mata kuliah, jadwal, dan sesi terjadwalnya ikut terhapus.',
    done: 'Semester dihapus',
  },
};
