import type { en } from './en';

export const id: typeof en = {
  title: 'Admin',
  lecturerTitle: 'Mengajar',
  setup: 'Persiapan semester',
  college: 'Kampus',
  today: { sessions: 'Sesi hari ini', open: 'Dibuka', checkIns: 'Presensi', action: 'Lihat sesi' },
  checklist: {
    title: 'Siapkan kampus',
    area: 'Tambah area',
    prayer: 'Atur lokasi salat',
    term: 'Tambah semester',
    roster: 'Impor daftar mahasiswa',
    timetable: 'Impor jadwal kuliah',
  },
  menu: {
    courses: { title: 'Mata kuliah', subtitle: 'Kehadiran, jadwal, dan laporan' },
    excuses: { title: 'Izin', subtitle: 'Setujui atau tolak pengajuan' },
    links: { title: 'Konfirmasi akun', subtitle: 'Tautkan akun ke daftar mahasiswa' },
    hours: { title: 'Ubah jam kuliah', subtitle: 'Untuk Ramadan atau tanggal lain' },
    terms: { title: 'Semester', subtitle: 'Tanggal, libur, dan batas kehadiran' },
    areas: { title: 'Area', subtitle: 'Tempat mahasiswa bisa presensi' },
    roster: { title: 'Daftar mahasiswa', subtitle: 'Mahasiswa dan kelasnya' },
    users: { title: 'Pengguna', subtitle: 'Akun dan admin' },
    prayer: { title: 'Jadwal salat', subtitle: 'Posisi kampus dan tanggal Ramadan' },
    usage: { title: 'Pemakaian', subtitle: 'Jumlah harian tanpa identitas' },
  },
  usage: {
    period: '30 hari terakhir',
    checkIns: 'Presensi',
    refused: 'Presensi gagal',
    runs: 'Lari',
    targets: 'Target zikir',
    runsValue: '{{count, number}} · {{distance}} km',
    empty: {
      title: 'Belum ada pemakaian',
      message: 'Jumlahnya muncul setelah mahasiswa presensi, berlari, atau mencapai target zikir.',
    },
  },
};
