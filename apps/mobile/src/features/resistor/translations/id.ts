import type { en } from './en';

export const id: typeof en = {
  title: 'Resistor',
  bandCount: 'Jumlah gelang',
  bandCountOption: '{{bandCount}} gelang',
  range: 'Min {{minimum}} · Maks {{maximum}}',
  blackFirstBand: {
    title: 'Gelang pertama tidak boleh hitam',
    message: 'Baca resistor dari ujung yang lain.',
  },
  roles: {
    firstDigit: 'Angka pertama',
    secondDigit: 'Angka kedua',
    thirdDigit: 'Angka ketiga',
    multiplier: 'Pengali',
    tolerance: 'Toleransi',
    temperatureCoefficient: 'Koefisien suhu',
  },
  colors: {
    black: 'Hitam',
    brown: 'Cokelat',
    red: 'Merah',
    orange: 'Oranye',
    yellow: 'Kuning',
    green: 'Hijau',
    blue: 'Biru',
    violet: 'Ungu',
    grey: 'Abu-abu',
    white: 'Putih',
    gold: 'Emas',
    silver: 'Perak',
    none: 'Kosong',
  },
  value: {
    open: 'Ketik nilai',
    close: 'Pilih warna',
    label: 'Resistansi',
    hint: 'Misalnya 4700, 4,7k, atau 4k7',
    inexact:
      'Nilai ini tidak bisa ditulis dengan {{bandCount}} gelang. Yang terdekat {{nearest}}, seperti gambar di bawah.',
    switchBandCount: 'Tampilkan persis dengan {{bandCount}} gelang',
    errors: {
      invalid_format: 'Tulis seperti 4700, 4,7k, atau 4k7',
      ambiguous_separator:
        'Komanya bisa berarti ribuan atau desimal. Tulis seperti 4700 atau 4k7, atau 4R7 untuk 4,7 Ω.',
      ambiguous_prefix:
        'Huruf m kecil bisa berarti mili atau mega. Tulis M untuk mega, atau nilainya dalam ohm.',
    },
  },
};
