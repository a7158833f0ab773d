import type { en } from './en';

export const id: typeof en = {
  title: 'Kalkulator',
  expression: 'Perhitungan: {{text}}',
  result: 'Hasil: {{text}}',
  error: 'Error',
  errors: {
    division_by_zero: 'Tidak bisa membagi dengan nol',
    out_of_range: 'Hasilnya terlalu besar atau terlalu kecil',
    invalid_syntax: 'Perhitungan belum lengkap',
    too_long: 'Sudah terlalu panjang. Tekan = dulu.',
    too_many_digits: 'Satu angka maksimal {{limit}} digit',
  },
  keys: {
    clear: 'Hapus semua',
    backspace: 'Hapus satu karakter',
    openParenthesis: 'Kurung buka',
    closeParenthesis: 'Kurung tutup',
    percent: 'Persen',
    divide: 'Bagi',
    multiply: 'Kali',
    subtract: 'Kurang',
    add: 'Tambah',
    negate: 'Ubah tanda',
    decimalSeparator: 'Koma',
    equals: 'Sama dengan',
  },
  history: {
    title: 'Riwayat',
    hint: 'Ketuk hasil untuk memakainya',
    clear: 'Hapus riwayat',
    confirmation: {
      title: 'Hapus riwayat?',
      message: 'Semua perhitungan yang tersimpan dihapus dari ponsel ini.',
    },
    empty: {
      title: 'Belum ada perhitungan',
      message: 'Setiap kali = ditekan, hasilnya disimpan di sini untuk dipakai lagi.',
    },
  },
};
