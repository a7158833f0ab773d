import type { en } from './en';

export const id: typeof en = {
  title: 'Mata kuliah',
  search: 'Nama, kode, atau kelas',
  import: 'Impor jadwal kuliah',
  newCourse: 'Mata kuliah baru',
  editCourse: 'Ubah mata kuliah',
  saved: 'Mata kuliah disimpan',
  empty: {
    title: 'Mata kuliah tidak ditemukan',
    message: 'Impor jadwal kuliah untuk membuat mata kuliah beserta semua sesinya.',
  },
  term: 'Semester',
  name: 'Nama',
  code: 'Kode',
  classGroup: 'Kelas',
  lateAfter: 'Terlambat setelah',
  lateAfterHint: 'Opsional. Presensi terlambat tetap dihitung hadir.',
  minutesUnit: 'menit',
  views: { students: 'Mahasiswa', sessions: 'Sesi', setup: 'Pengaturan' },
  deletion: {
    action: 'Hapus mata kuliah',
    title: 'Hapus {{name}}?',
    message: 'Jadwal dan sesi terjadwalnya ikut terhapus.',
    done: 'Mata kuliah dihapus',
  },
  students: {
    belowMinimum: 'Di bawah {{percent}}% · {{count}}',
    onTrack: 'Memenuhi · {{count}}',
    removedFrom: 'Keluar sejak {{date}}',
    empty: {
      title: 'Belum ada peserta',
      message: 'Mahasiswa kelas {{classGroup}} terdaftar otomatis setelah masuk daftar mahasiswa.',
    },
  },
  enrollment: {
    add: 'Tambah peserta',
    remove: 'Keluarkan dari mata kuliah',
    fromDate: 'Mulai',
    hint: 'Pertemuan sebelum tanggal ini tidak berubah.',
    saved: 'Peserta diperbarui',
  },
  sessions: {
    makeUp: 'Pengganti',
    empty: {
      title: 'Belum ada sesi',
      message: 'Jadwal mingguan di Pengaturan membuat sesi untuk satu semester.',
    },
  },
  lecturers: {
    title: 'Dosen',
    add: 'Tambah dosen',
    none: 'Selama belum ada dosen, hanya admin yang mengelola mata kuliah ini.',
    added: 'Dosen ditambahkan',
    remove: 'Hapus {{name}}',
    removalMessage: 'Ia tidak bisa lagi membuka sesi dan laporan mata kuliah ini.',
  },
};
