import type { ENGINE_TOPICS_EN } from './engine-topics-en';

export const ENGINE_TOPICS_ID: typeof ENGINE_TOPICS_EN = {
  oil: {
    title: 'Oli mesin',
    summary:
      'Oli melumasi, mendinginkan, dan membersihkan mesin. Isinya hanya satu liter atau kurang, jadi periksa tiap minggu, dan ganti lebih awal jika setiap hari terjebak macet.',
    warningSigns: [
      'Oli berada di bawah batas bawah tongkat pengukur',
      'Oli hitam pekat, atau putih seperti susu',
      'Mesin lebih berisik atau lebih panas dari biasanya',
    ],
    tools: [
      'Oli sesuai buku pedoman',
      'Kunci ring, biasanya 12 atau 17 mm',
      'Ring baut oli baru',
      'Wadah oli bekas',
      'Corong',
      'Sarung tangan dan lap',
    ],
    steps: [
      'Periksa botolnya: motor matik memakai oli JASO MB, motor bergigi memakai JASO MA.',
      'Panaskan mesin tiga menit di tempat terbuka, matikan, lalu pasang standar tengah di tempat datar.',
      'Taruh wadah di bawah mesin. Buka tutup oli, lalu baut pembuangan, dan tunggu sampai oli habis.',
      'Pasang ring baru. Putar baut dengan tangan dulu, lalu kencangkan sesuai torsi di buku pedoman.',
      'Tuang oli sesuai takaran di buku pedoman, biasanya 0,65 sampai 1 liter, lalu tutup.',
      'Hidupkan mesin beberapa menit, matikan, dan tunggu dua menit. Ukur oli tanpa mengulirkan tongkatnya, lalu pastikan tidak ada tetesan.',
    ],
    safety:
      'Oli dan knalpot yang panas bisa melukai kulit. Pakai sarung tangan, dan bawa oli bekas ke bengkel dalam botol tertutup. Jangan dibuang ke selokan.',
    workshop:
      'Jika oli seperti susu atau berisi serpihan logam, knalpot berasap putih kebiruan, oli terus berkurang, atau baut pembuangan dol.',
  },
  spark_plug: {
    title: 'Busi',
    summary:
      'Busi menyalakan bahan bakar. Periksa di pertengahan interval, dan ganti busi standar di akhir interval. Busi iridium lebih awet.',
    warningSigns: [
      'Mesin susah hidup di pagi hari',
      'Langsam tidak stabil, atau brebet saat digas',
      'Bensin lebih boros dari biasanya',
    ],
    tools: [
      'Busi sesuai buku pedoman',
      'Kunci busi, biasanya 16 mm',
      'Pengukur celah (feeler)',
      'Obeng',
      'Kuas kecil',
    ],
    steps: [
      'Saat mesin dingin, buka tutup pemeriksaan. Pada motor matik, letaknya biasanya di bawah ujung depan jok.',
      'Cabut cop busi dengan memegang copnya, bukan kabelnya. Bersihkan kotoran di sekitar busi, lalu lepaskan busi.',
      'Lihat ujungnya. Warna cokelat muda berarti sehat. Ganti busi yang retak, berjelaga, atau aus membulat.',
      'Ukur celahnya dan cocokkan dengan buku pedoman, biasanya 0,6 sampai 0,9 mm.',
      'Putar busi dengan tangan sampai mentok. Kencangkan sesuai kemasannya: biasanya setengah putaran untuk busi baru, seperdelapan untuk busi lama.',
      'Tekan cop sampai rapat, pasang tutupnya, lalu hidupkan mesin.',
    ],
    safety:
      'Kerjakan saat mesin dingin dan kunci kontak mati. Kabel busi bertegangan ribuan volt saat mesin berputar.',
    workshop:
      'Jika busi basah oleh oli atau putih melepuh, seret saat diputar dengan tangan, atau mesin tetap brebet dengan busi baru.',
  },
  air_filter: {
    title: 'Filter udara',
    summary:
      'Filter menahan debu agar tidak masuk ke mesin. Periksa setiap ganti oli, dan ganti lebih awal jika jalanan berdebu atau setelah hujan abu.',
    warningSigns: [
      'Tarikan terasa berat',
      'Bensin lebih boros, atau knalpot berasap hitam',
      'Filter menghitam, lembap, atau sobek',
    ],
    tools: ['Filter sesuai tipe motor', 'Obeng plus', 'Lap bersih'],
    steps: [
      'Cari boks filter. Pada motor matik, letaknya di atas bak CVT, di sisi kiri.',
      'Lepas sekrupnya, angkat tutupnya, dan ingat arah pemasangan filter.',
      'Ganti filter kertas basah yang kotor: mencuci atau menyemprotnya akan merusaknya. Hanya filter busa yang boleh dicuci, dikeringkan, lalu diberi oli lagi.',
      'Lap bagian dalam boks, dan kosongkan selang bening di bawahnya.',
      'Pasang filter, pastikan karet perapatnya rata, lalu kencangkan sekrup secara merata.',
    ],
    safety:
      'Jangan hidupkan mesin tanpa filter, dan jangan bersihkan filter dengan bensin karena mudah terbakar.',
    workshop:
      'Jika ada banyak oli di dalam boks. Jika ada air setelah banjir, dorong motor ke bengkel tanpa menghidupkannya.',
  },
};
