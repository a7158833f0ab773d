import type { CHASSIS_TOPICS_EN } from './chassis-topics-en';

export const CHASSIS_TOPICS_ID: typeof CHASSIS_TOPICS_EN = {
  tyres: {
    title: 'Ban',
    summary:
      'Ban yang kurang angin atau aus mudah selip di jalan basah dan membuat bensin boros. Periksa tekanannya tiap minggu, dan lakukan pemeriksaan lengkap ini di setiap interval.',
    warningSigns: [
      'Setang terasa berat atau goyang',
      'Tapak ban sudah rata dengan tanda keausan',
      'Ada retakan, benjolan, atau paku',
    ],
    tools: ['Pengukur tekanan ban', 'Pompa', 'Senter', 'Air sabun'],
    steps: [
      'Periksa sebelum berkendara, saat ban masih dingin.',
      'Baca tekanan di stiker motor atau buku pedoman. Banyak motor matik memakai 29 psi di depan dan 33 psi di belakang.',
      'Tekan pengukur lurus ke tiap pentil, lalu tambah atau kurangi angin.',
      'Putar roda pelan-pelan dan cari paku, sobekan, atau retakan.',
      'Ikuti tanda segitiga atau TWI di dinding ban sampai ke tonjolan di dalam alur. Ganti ban jika tapaknya sudah rata dengan tonjolan itu.',
      'Basahi pentil dengan air sabun. Gelembung berarti bocor. Pasang kembali tutup pentil.',
    ],
    safety:
      'Jangan berkendara dengan ban yang kempis, benjol, atau terlihat benangnya. Biarkan paku menancap di ban tubeless sampai tiba di tambal ban.',
    workshop:
      'Untuk menambal atau mengganti ban, jika pelek peyang, atau jika motor goyang padahal tekanannya pas. Periksakan ban yang berumur lebih dari lima tahun.',
  },
  brakes: {
    title: 'Rem',
    summary:
      'Rem aus sedikit demi sedikit sehingga sering tidak terasa. Coba kedua rem sebelum berangkat, dan ganti minyak rem di bengkel tiap dua tahun.',
    warningSigns: [
      'Rem berdecit atau berbunyi kasar',
      'Tuas terasa ngempos atau hampir menyentuh setang',
      'Jarak berhenti makin jauh',
    ],
    tools: ['Senter', 'Penggaris', 'Kunci untuk mur penyetel', 'Lap bersih'],
    steps: [
      'Pasang standar tengah di tempat datar dan tunggu rem dingin.',
      'Sorot kaliper rem cakram dengan senter. Kedua kampas harus diganti jika salah satunya aus sampai alur batasnya.',
      'Dengan tabung minyak rem mendatar, pastikan isinya di atas tanda LOWER dan selangnya kering.',
      'Pada rem tromol, ukur jarak main bebas: biasanya 10 sampai 20 mm di ujung tuas, atau 20 sampai 30 mm di pedal. Setel lewat mur di dekat roda.',
      'Tarik rem tromol sampai penuh. Jika panahnya sejajar dengan tanda di tromol, kampasnya sudah habis.',
      'Pastikan kedua roda berputar bebas dan lampu rem menyala, lalu coba dengan kecepatan jalan kaki.',
    ],
    safety:
      'Jauhkan oli dan semir dari cakram dan kampas. Jangan meniup debu rem, dan jangan berkendara jika salah satu rem terasa lemah.',
    workshop:
      'Untuk mengganti kampas atau minyak rem. Segera ke bengkel jika tuas ngempos, minyak rem kurang atau bocor, atau cakram tergores dalam.',
  },
  battery: {
    title: 'Aki',
    summary:
      'Aki menghidupkan starter dan sistem injeksi, dan biasanya awet sekitar dua tahun. Sebelum ditinggal libur panjang, lepas kabel negatifnya.',
    warningSigns: [
      'Starter berputar lemah atau hanya berbunyi klik',
      'Klakson lemah atau lampu redup',
      'Ada kerak putih atau hijau di terminal',
    ],
    tools: ['Multimeter', 'Obeng', 'Kunci 10 mm', 'Sikat kawat', 'Sarung tangan dan pelindung mata'],
    steps: [
      'Matikan kunci kontak dan buka tutup aki, biasanya di dek kaki atau di bawah jok.',
      'Setelah motor didiamkan satu jam, ukur tegangan DC di kedua terminal. Mulai 12,6 V berarti baik, dan di bawah 12,4 V perlu dicas.',
      'Untuk membersihkan terminal, lepas kabel negatif (−) dulu, baru positif (+).',
      'Sikat terminal dan ujung kabel sampai mengilap.',
      'Pasang kabel positif (+) dulu, baru negatif (−), lalu kencangkan keduanya.',
      'Hidupkan mesin di tempat terbuka dan ukur lagi. Sekitar 13,5 sampai 14,8 V berarti pengisian bekerja.',
    ],
    safety:
      'Aki berisi asam dan mengeluarkan gas yang mudah meledak. Jauhkan dari api, dan jangan sampai alat menyentuh kedua terminal sekaligus.',
    workshop:
      'Jika aki menggembung atau bocor, tekor lagi dalam beberapa hari, atau tegangan pengisian di luar rentang.',
  },
};
