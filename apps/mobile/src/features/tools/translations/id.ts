import type { en } from './en';

export const id: typeof en = {
  subtitle: 'Semua bisa dipakai tanpa internet',
  descriptions: {
    resistor: 'Baca gelang warna, atau cari warna dari nilainya',
    calculator: 'Hitungan sehari-hari, dengan persen dan riwayat',
    motorcycle: 'Cara merawat motor dan jadwal servisnya',
  },
};
