import type { en } from './en';

export const id: typeof en = {
  title: 'Izin',
  request: 'Ajukan izin',
  record: 'Catat izin',
  send: 'Kirim pengajuan',
  sent: 'Pengajuan terkirim',
  recorded: 'Izin dicatat',
  kindLabel: 'Alasan',
  kind: { sick: 'Sakit', permitted: 'Izin', technical: 'Kendala teknis' },
  kindHint: {
    sick: 'Sedang sakit atau berobat.',
    permitted: 'Ada urusan keluarga, lomba, atau tugas kampus.',
    technical: 'Hadir di kelas, tetapi tidak bisa presensi: ponsel mati atau GPS tidak ada.',
  },
  startDate: 'Dari',
  endDate: 'Sampai',
  endDateRule: 'Pilih hari yang sama atau maksimal 120 hari sesudahnya',
  note: 'Keterangan',
  image: 'Lampiran',
  imageHint: 'Opsional, misalnya surat dokter.',
  attach: 'Lampirkan gambar',
  status: { pending: 'Menunggu', approved: 'Disetujui', declined: 'Ditolak' },
  decided: 'Diputuskan',
  approve: 'Setujui',
  decline: 'Tolak',
  done: { approved: 'Izin disetujui', declined: 'Izin ditolak' },
  empty: {
    own: {
      title: 'Belum ada izin',
      message: 'Jika tidak bisa hadir atau presensi, ajukan di sini. Dosen tiap mata kuliah yang memutuskan.',
    },
    pending: { title: 'Tidak ada yang menunggu', message: 'Pengajuan baru dari mahasiswa muncul di sini.' },
    decided: { title: 'Belum ada keputusan', message: 'Izin yang disetujui dan ditolak muncul di sini.' },
  },
};
