import type { en } from './en';

export const id: typeof en = {
  title: 'Sesi',
  checkedIn: 'Sudah presensi',
  photoOf: 'Foto {{name}}',
  empty: { title: 'Belum ada presensi', message: 'Foto muncul di sini saat mahasiswa presensi.' },
  flags: {
    clock_skew: {
      label: 'Jam keliru',
      explanation: 'Jam ponsel meleset lebih dari 2 menit. Waktu yang tampil sudah dikoreksi.',
    },
    late_upload: {
      label: 'Telat unggah',
      explanation: 'Diunggah {{receivedAt}}, setelah sesi ditutup, jadi waktunya berasal dari ponsel.',
    },
    shared_device: {
      label: 'Ponsel sama',
      explanation: 'Akun lain presensi di sesi ini dari ponsel yang sama.',
    },
    duplicate_photo: {
      label: 'Foto berulang',
      explanation: 'Presensi sebelumnya memakai foto yang persis sama.',
    },
    unreadable_photo: { label: 'Foto rusak', explanation: 'Berkas foto rusak.' },
  },
  views: { class: 'Daftar kelas', photos: 'Foto' },
  classList: {
    missing: 'Belum hadir',
    excused: 'Izin',
    attending: 'Sudah presensi',
    excuse: 'Izinkan',
    excuseStudent: 'Izinkan {{name}}',
    noAccount: 'Belum ada akun tertaut',
    emptyTitle: 'Belum ada peserta',
    emptyMessage: 'Mata kuliah ini tidak punya peserta pada tanggal ini.',
  },
  decision: {
    rejected: 'Ditolak oleh {{name}}',
    restored: 'Penolakan diurungkan oleh {{name}}',
    approved: 'Disetujui oleh {{name}}',
    declined: 'Ditolak oleh {{name}}',
    deletedAccount: 'akun yang sudah dihapus',
  },
  rejection: {
    undo: 'Urungkan penolakan',
    undone: 'Penolakan diurungkan',
    action: 'Tolak',
    title: 'Tolak presensi',
    reason: 'Alasan',
    reasonHint: 'Mahasiswa melihat alasan ini, dan bisa presensi ulang selama sesi dibuka.',
    done: 'Presensi ditolak',
  },
};
