import { CHASSIS_TOPICS_ID } from './chassis-topics-id';
import { DRIVE_TOPICS_ID } from './drive-topics-id';
import type { en } from './en';
import { ENGINE_TOPICS_ID } from './engine-topics-id';

export const id: typeof en = {
  title: 'Panduan motor',
  topicList: 'Perawatan',
  manualPrecedence:
    'Angka di sini adalah patokan umum. Jika berbeda dengan buku pedoman pemilik, ikuti buku pedoman.',
  topics: { ...ENGINE_TOPICS_ID, ...CHASSIS_TOPICS_ID, ...DRIVE_TOPICS_ID },
  status: { ok: 'OK', due_soon: 'Segera', overdue: 'Terlambat' },
  statusCount: { due_soon: '{{topicCount}} segera servis', overdue: '{{topicCount}} terlambat' },
  sections: { label: 'Bagian', guide: 'Panduan', notes: 'Catatan ({{noteCount}})' },
  schedule: {
    interval_one: 'Tiap {{distance}} atau {{count}} bulan',
    interval_other: 'Tiap {{distance}} atau {{count}} bulan',
    whicheverFirst: 'Mana yang tercapai lebih dulu',
    days_one: '{{count}} hari',
    days_other: '{{count, number}} hari',
    remaining: '{{amount}} lagi',
    exceeded: 'Lewat {{amount}}',
    dueNow: 'Saatnya servis',
    progress: 'Interval servis yang terpakai',
    lastService: 'Servis terakhir',
    nextService: 'Berikutnya',
    empty: 'Catat servis terakhir untuk melihat jadwal servis berikutnya.',
  },
  guide: {
    warningSigns: 'Tanda-tanda masalah',
    tools: 'Alat dan bahan',
    steps: 'Langkah-langkah',
    safety: 'Utamakan keselamatan',
    workshop: 'Kapan harus ke bengkel',
  },
  odometer: {
    title: 'Odometer',
    readOn: 'Odometer · {{date}}',
    empty: 'Untuk jadwal servis menurut jarak',
    enter: 'Isi',
    update: 'Perbarui',
    current: 'Odometer saat ini',
    hint: 'Dalam kilometer bulat. Abaikan angka terakhir yang berbeda warna, karena itu ratusan meter.',
    belowNote:
      'Catatan {{topic}} ({{note}}) lebih tinggi. Isi minimal sebesar itu, atau perbaiki catatannya.',
    saved: 'Odometer disimpan',
  },
  notes: {
    add: 'Tambah catatan',
    recordService: 'Catat servis',
    new: 'Catatan baru',
    edit: 'Ubah catatan',
    delete: 'Hapus catatan',
    note: 'Catatan',
    placeholder: 'Pekerjaan, suku cadang, bengkel, biaya',
    length: '{{length, number}} dari {{limit, number}} karakter',
    odometer: 'Odometer (opsional)',
    odometerHint: 'Jika kosong, jadwal dihitung dari tanggal saja.',
    date: 'Tanggal',
    dateRule: 'Pilih hari ini atau tanggal sebelumnya',
    completedService: 'Servis selesai',
    completedServiceHint: 'Servis berikutnya dihitung dari catatan ini.',
    saved: 'Catatan disimpan',
    deleted: 'Catatan dihapus',
    deletion: { title: 'Hapus catatan ini?', message: 'Catatan {{note}} tidak bisa dikembalikan.' },
    empty: {
      title: 'Belum ada catatan',
      message: 'Simpan apa yang dikerjakan, di mana, dan berapa biayanya.',
    },
  },
};
