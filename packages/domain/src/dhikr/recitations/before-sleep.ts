import type { Recitation } from './recitation.ts';

export const BEFORE_SLEEP_RECITATIONS = {
  'lying-down': {
    title: { en: 'On lying down', id: 'Saat berbaring' },
    arabic:
      'بِاسْمِكَ رَبِّي وَضَعْتُ جَنْبِي وَبِكَ أَرْفَعُهُ، إِنْ أَمْسَكْتَ نَفْسِي فَارْحَمْهَا، وَإِنْ أَرْسَلْتَهَا فَاحْفَظْهَا بِمَا تَحْفَظُ بِهِ عِبَادَكَ الصَّالِحِينَ',
    transliteration:
      'Bismika rabbī waḍaʿtu janbī wa bika arfaʿuh, in amsakta nafsī farḥamhā, wa in arsaltahā faḥfaẓhā bimā taḥfaẓu bihi ʿibādakaṣ-ṣāliḥīn.',
    meaning: {
      en: 'In Your name, my Lord, I lie down, and by You I rise. If You keep my soul, have mercy on it. If You send it back, guard it as You guard Your righteous servants.',
      id: 'Dengan nama-Mu, Tuhanku, aku berbaring, dan karena-Mu aku bangun. Jika Engkau menahan jiwaku, rahmatilah ia. Jika Engkau mengembalikannya, jagalah ia seperti Engkau menjaga hamba-hamba-Mu yang saleh.',
    },
    suggestedCount: 1,
    citation: 'Al-Bukhari 6320, Muslim 2714',
  },
  'keeper-of-the-soul': {
    title: { en: 'You created my soul', id: 'Engkau menciptakan jiwaku' },
    arabic:
      'اللَّهُمَّ إِنَّكَ خَلَقْتَ نَفْسِي وَأَنْتَ تَوَفَّاهَا، لَكَ مَمَاتُهَا وَمَحْيَاهَا، إِنْ أَحْيَيْتَهَا فَاحْفَظْهَا، وَإِنْ أَمَتَّهَا فَاغْفِرْ لَهَا، اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَافِيَةَ',
    transliteration:
      'Allāhumma innaka khalaqta nafsī wa anta tawaffāhā, laka mamātuhā wa maḥyāhā, in aḥyaytahā faḥfaẓhā, wa in amattahā faghfir lahā, Allāhumma innī asʾalukal-ʿāfiyah.',
    meaning: {
      en: 'O Allah, You created my soul and You take it back. Its death and its life are Yours. If You let it live, guard it; if You let it die, forgive it. O Allah, I ask You for safety.',
      id: 'Ya Allah, Engkau menciptakan jiwaku dan Engkau yang mengambilnya. Mati dan hidupnya milik-Mu. Jika Engkau menghidupkannya, jagalah ia; jika Engkau mematikannya, ampunilah ia. Ya Allah, aku memohon keselamatan kepada-Mu.',
    },
    suggestedCount: 1,
    citation: 'Muslim 2712',
  },
  'day-of-rising': {
    title: { en: 'Safety on the Day of Rising', id: 'Selamat di hari kebangkitan' },
    arabic: 'اللَّهُمَّ قِنِي عَذَابَكَ يَوْمَ تَبْعَثُ عِبَادَكَ',
    transliteration: 'Allāhumma qinī ʿadhābaka yawma tabʿathu ʿibādak',
    meaning: {
      en: 'O Allah, shield me from Your punishment on the day You raise Your servants.',
      id: 'Ya Allah, lindungi aku dari azab-Mu pada hari Engkau membangkitkan hamba-hamba-Mu.',
    },
    suggestedCount: 3,
    citation: 'Abu Dawud 5045',
  },
  'in-your-name': {
    title: { en: 'In Your name I die and live', id: 'Dengan nama-Mu aku mati dan hidup' },
    arabic: 'بِاسْمِكَ اللَّهُمَّ أَمُوتُ وَأَحْيَا',
    transliteration: 'Bismikallāhumma amūtu wa aḥyā',
    meaning: {
      en: 'In Your name, O Allah, I die and I live.',
      id: 'Dengan nama-Mu, ya Allah, aku mati dan aku hidup.',
    },
    suggestedCount: 1,
    citation: 'Al-Bukhari 6324',
  },
  'food-and-shelter': {
    title: { en: 'Thanks for food and shelter', id: 'Syukur atas makanan dan naungan' },
    arabic: 'الْحَمْدُ لِلَّهِ الَّذِي أَطْعَمَنَا وَسَقَانَا وَكَفَانَا وَآوَانَا، فَكَمْ مِمَّنْ لَا كَافِيَ لَهُ وَلَا مُؤْوِيَ',
    transliteration:
      'Al-ḥamdu lillāhil-ladhī aṭʿamanā wa saqānā wa kafānā wa āwānā, fa-kam mimman lā kāfiya lahu wa lā muʾwī.',
    meaning: {
      en: 'Praise be to Allah, who gave us food and drink, met our needs and sheltered us. So many have no one to provide for them or shelter them.',
      id: 'Segala puji bagi Allah yang memberi kami makan dan minum, mencukupi dan menaungi kami. Betapa banyak orang yang tak punya pencukup dan penaung.',
    },
    suggestedCount: 1,
    citation: 'Muslim 2715',
  },
  'entrusting-the-self': {
    title: { en: 'I entrust myself to You', id: 'Kuserahkan diriku kepada-Mu' },
    arabic:
      'اللَّهُمَّ أَسْلَمْتُ نَفْسِي إِلَيْكَ، وَفَوَّضْتُ أَمْرِي إِلَيْكَ، وَوَجَّهْتُ وَجْهِي إِلَيْكَ، وَأَلْجَأْتُ ظَهْرِي إِلَيْكَ، رَهْبَةً وَرَغْبَةً إِلَيْكَ، لَا مَلْجَأَ وَلَا مَنْجَا مِنْكَ إِلَّا إِلَيْكَ، آمَنْتُ بِكِتَابِكَ الَّذِي أَنْزَلْتَ، وَبِنَبِيِّكَ الَّذِي أَرْسَلْتَ',
    transliteration:
      'Allāhumma aslamtu nafsī ilayk, wa fawwaḍtu amrī ilayk, wa wajjahtu wajhī ilayk, wa aljaʾtu ẓahrī ilayk, rahbatan wa raghbatan ilayk, lā maljaʾa wa lā manjā minka illā ilayk, āmantu bi-kitābikal-ladhī anzalt, wa bi-nabiyyikal-ladhī arsalt.',
    meaning: {
      en: 'O Allah, I give myself up to You, leave my affairs to You, turn my face to You and lean on You, in awe of You and in hope of You. There is no shelter or escape from You except with You. I believe in the Book You sent down and the Prophet You sent.',
      id: 'Ya Allah, kuserahkan diriku kepada-Mu, kupasrahkan urusanku kepada-Mu, kuhadapkan wajahku kepada-Mu, dan kusandarkan punggungku kepada-Mu, dengan takut dan harap kepada-Mu. Tiada tempat berlindung dan selamat dari-Mu selain kepada-Mu. Aku beriman kepada Kitab yang Engkau turunkan dan Nabi yang Engkau utus.',
    },
    suggestedCount: 1,
    citation: 'Al-Bukhari 6313, Muslim 2710',
  },
} satisfies Record<string, Recitation>;
