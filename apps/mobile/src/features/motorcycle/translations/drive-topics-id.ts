import type { DRIVE_TOPICS_EN } from './drive-topics-en';

export const DRIVE_TOPICS_ID: typeof DRIVE_TOPICS_EN = {
  chain: {
    title: 'Rantai',
    summary:
      'Untuk motor bebek dan motor sport. Periksa, bersihkan, dan lumasi rantai tiap 500 sampai 1.000 km, juga setelah menerjang hujan deras.',
    warningSigns: [
      'Rantai berisik atau membentur pelindungnya',
      'Motor menyentak saat digas',
      'Mata rantai berkarat atau kaku, atau gigi gir melengkung',
    ],
    tools: [
      'Pembersih rantai',
      'Pelumas rantai',
      'Sikat halus dan lap',
      'Penggaris',
      'Kunci untuk as roda dan penyetel',
    ],
    steps: [
      'Matikan mesin, masukkan gigi netral, dan pasang standar tengah.',
      'Putar roda dengan tangan, sikat rantai dengan pembersih, lalu lap sampai kering.',
      'Gerakkan rantai bawah naik turun di tengah kedua gir. Kekendurannya biasanya 20 sampai 30 mm. Ukur di beberapa titik.',
      'Untuk menyetel, kendurkan mur as roda dan putar kedua penyetel sama banyak sampai tanda di kiri dan kanan sama.',
      'Kencangkan mur as sesuai torsi di buku pedoman. Periksa lagi kekenduran rantai dan jarak main rem belakang.',
      'Lumasi sisi dalam rantai satu putaran penuh, lalu lap kelebihannya.',
    ],
    safety: 'Jangan pernah membersihkan atau melumasi rantai saat mesin hidup. Jari bisa tertarik ke gir.',
    workshop:
      'Jika penyetel sudah mentok, kekenduran sangat tidak merata, atau gigi gir runcing. Rantai dan kedua gir diganti satu set.',
  },
  cvt_belt: {
    title: 'V-belt CVT',
    summary:
      'Untuk motor matik. Interval di atas adalah untuk pemeriksaan. Ganti V-belt tiap 24.000 km atau 2 tahun walau tampak bagus, karena motor tidak bisa jalan jika V-belt putus.',
    warningSigns: [
      'Motor gredek saat mulai jalan',
      'Ada bunyi decit atau kasar dari sisi kiri',
      'Mesin meraung tetapi motor lambat',
    ],
    tools: ['Kunci sok 8 mm', 'Obeng plus', 'Jangka sorong', 'Kuas kering', 'Masker'],
    steps: [
      'Tunggu mesin dingin, cabut kunci, dan pasang standar tengah.',
      'Buka tutup CVT di sisi kiri. Panjang bautnya berbeda-beda, jadi ingat posisi masing-masing.',
      'Pakai masker, lalu bersihkan debu di tutup dan bak CVT dengan kuas.',
      'Putar puli belakang pelan-pelan. Cari retakan di sela gerigi V-belt, tepi yang berserabut, dan sisi yang mengilap.',
      'Ukur lebar V-belt dan bandingkan dengan batas servis untuk tipe motor itu.',
      'Pastikan tidak ada oli di bak CVT, lalu pasang tutupnya dan kencangkan baut secara menyilang.',
    ],
    safety:
      'Jangan hidupkan mesin saat tutup CVT terbuka. Jauhkan jari dari sela V-belt dan puli, dan jangan sampai keduanya terkena gemuk.',
    workshop:
      'Untuk mengganti V-belt atau roller, karena perlu penahan puli dan kunci torsi. Segera ke bengkel jika ada retakan atau oli.',
  },
  gear_oil: {
    title: 'Oli gardan',
    summary:
      'Untuk motor matik. Gigi di roda belakang punya sedikit oli sendiri, terpisah dari oli mesin. Ganti juga setelah menerjang banjir.',
    warningSigns: [
      'Roda belakang mendengung',
      'Oli merembes di dekat tromol belakang',
      'Oli bekasnya seperti susu atau berkilau',
    ],
    tools: [
      'Oli gardan sesuai buku pedoman',
      'Kunci ring, biasanya 10 atau 12 mm',
      'Ring baut baru',
      'Wadah oli bekas',
      'Sarung tangan dan lap',
    ],
    steps: [
      'Setelah berkendara sebentar, matikan mesin dan pasang standar tengah di tempat datar.',
      'Cari baut pengisian dan baut pembuangan di bagian belakang bak CVT, dekat as roda.',
      'Taruh wadah di bawahnya. Buka baut pengisian dulu, baru baut pembuangan.',
      'Putar roda belakang dengan tangan sampai oli habis, lalu pasang baut pembuangan dengan ring baru.',
      'Isi oli sesuai takaran di buku pedoman, biasanya 100 sampai 150 ml.',
      'Pasang baut pengisian, lap baknya, dan periksa kebocoran setelah motor dipakai.',
    ],
    safety:
      'Oli di ban atau rem belakang bisa menyebabkan kecelakaan. Cuci tumpahan di ban dengan sabun sebelum berkendara.',
    workshop:
      'Jika dengung tetap ada setelah ganti oli, ada serpihan logam, atau oli bocor ke bak CVT atau tromol rem.',
  },
};
