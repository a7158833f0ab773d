import type { en } from './en';

export const id: typeof en = {
  title: 'Area',
  newArea: 'Area baru',
  editArea: 'Ubah area',
  saved: 'Area disimpan',
  radiusSummary: 'Radius {{radius}}',
  inactive: 'Nonaktif',
  empty: {
    title: 'Belum ada area',
    message: 'Area adalah lingkaran di sekitar gedung tempat mahasiswa bisa presensi.',
  },
  name: 'Nama',
  radius: 'Radius',
  radiusHint: 'Dari 20 sampai 2.000 m. Di dalam gedung, posisi sering meleset 30\u00A0m.',
  centre: 'Titik pusat',
  active: 'Aktif',
  activeHint: 'Area nonaktif tidak bisa dipakai untuk sesi baru. Sesi yang sudah terjadwal tetap ada.',
};
