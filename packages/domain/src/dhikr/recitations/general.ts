import type { Recitation } from './recitation.ts';

export const GENERAL_RECITATIONS = {
  subhanallah: {
    title: { en: 'Subhanallah', id: 'Subhanallah' },
    arabic: 'سُبْحَانَ اللَّهِ',
    transliteration: 'Subḥānallāh',
    meaning: { en: 'Glory be to Allah.', id: 'Mahasuci Allah.' },
    suggestedCount: 33,
    citation: 'Muslim 597',
  },
  alhamdulillah: {
    title: { en: 'Alhamdulillah', id: 'Alhamdulillah' },
    arabic: 'الْحَمْدُ لِلَّهِ',
    transliteration: 'Al-ḥamdu lillāh',
    meaning: { en: 'Praise be to Allah.', id: 'Segala puji bagi Allah.' },
    suggestedCount: 33,
    citation: 'Muslim 597',
  },
  'allahu-akbar': {
    title: { en: 'Allahu akbar', id: 'Allahu akbar' },
    arabic: 'اللَّهُ أَكْبَرُ',
    transliteration: 'Allāhu akbar',
    meaning: { en: 'Allah is the Greatest.', id: 'Allah Mahabesar.' },
    suggestedCount: 33,
    citation: 'Muslim 597',
  },
  tahlil: {
    title: { en: 'Tahlil', id: 'Tahlil' },
    arabic: 'لَا إِلَٰهَ إِلَّا اللَّهُ',
    transliteration: 'Lā ilāha illallāh',
    meaning: { en: 'There is no god but Allah.', id: 'Tiada tuhan selain Allah.' },
    suggestedCount: 100,
    citation: 'At-Tirmidhi 3383',
  },
  'full-tahlil': {
    title: { en: 'The full tahlil', id: 'Tahlil lengkap' },
    arabic: 'لَا إِلَٰهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ',
    transliteration:
      'Lā ilāha illallāhu waḥdahu lā sharīka lah, lahul-mulku wa lahul-ḥamd, wa huwa ʿalā kulli shayʾin qadīr.',
    meaning: {
      en: 'There is no god but Allah alone, who has no partner. Dominion and praise are His, and He has power over everything.',
      id: 'Tiada tuhan selain Allah semata, tanpa sekutu. Kerajaan dan pujian adalah milik-Nya, dan Dia berkuasa atas segala sesuatu.',
    },
    suggestedCount: 100,
    citation: 'Al-Bukhari 3293, Muslim 2691',
  },
  'glory-and-praise': {
    title: { en: 'Glory and praise', id: 'Tasbih dan tahmid' },
    arabic: 'سُبْحَانَ اللَّهِ وَبِحَمْدِهِ',
    transliteration: 'Subḥānallāhi wa bi-ḥamdih',
    meaning: { en: 'Glory and praise be to Allah.', id: 'Mahasuci Allah dan segala puji bagi-Nya.' },
    suggestedCount: 100,
    citation: 'Muslim 2692',
  },
  'two-beloved-phrases': {
    title: { en: 'Two phrases heavy on the scales', id: 'Dua kalimat pemberat timbangan' },
    arabic: 'سُبْحَانَ اللَّهِ وَبِحَمْدِهِ، سُبْحَانَ اللَّهِ الْعَظِيمِ',
    transliteration: 'Subḥānallāhi wa bi-ḥamdih, subḥānallāhil-ʿaẓīm.',
    meaning: {
      en: 'Glory and praise be to Allah. Glory be to Allah, the Magnificent.',
      id: 'Mahasuci Allah dan segala puji bagi-Nya. Mahasuci Allah Yang Mahaagung.',
    },
    suggestedCount: 33,
    citation: 'Al-Bukhari 6682, Muslim 2694',
  },
  'four-beloved-phrases': {
    title: { en: 'The four beloved phrases', id: 'Empat kalimat yang dicintai' },
    arabic: 'سُبْحَانَ اللَّهِ، وَالْحَمْدُ لِلَّهِ، وَلَا إِلَٰهَ إِلَّا اللَّهُ، وَاللَّهُ أَكْبَرُ',
    transliteration: 'Subḥānallāh, wal-ḥamdu lillāh, wa lā ilāha illallāh, wallāhu akbar.',
    meaning: {
      en: 'Glory be to Allah, praise be to Allah, there is no god but Allah, and Allah is the Greatest.',
      id: 'Mahasuci Allah, segala puji bagi Allah, tiada tuhan selain Allah, dan Allah Mahabesar.',
    },
    suggestedCount: 33,
    citation: 'Muslim 2695',
  },
  hawqalah: {
    title: { en: 'Hawqalah', id: 'Hauqalah' },
    arabic: 'لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ',
    transliteration: 'Lā ḥawla wa lā quwwata illā billāh',
    meaning: {
      en: 'There is no power or strength except through Allah.',
      id: 'Tiada daya dan kekuatan kecuali dari Allah.',
    },
    suggestedCount: 33,
    citation: 'Al-Bukhari 6384, Muslim 2704',
  },
  istighfar: {
    title: { en: 'Istighfar and repentance', id: 'Istighfar dan tobat' },
    arabic: 'أَسْتَغْفِرُ اللَّهَ وَأَتُوبُ إِلَيْهِ',
    transliteration: 'Astaghfirullāha wa atūbu ilayh',
    meaning: {
      en: 'I ask Allah to forgive me, and I turn back to Him.',
      id: 'Aku memohon ampun kepada Allah dan bertobat kepada-Nya.',
    },
    suggestedCount: 100,
    citation: 'Al-Bukhari 6307, Muslim 2702',
  },
  salawat: {
    title: { en: 'Salawat', id: 'Selawat Nabi' },
    arabic: 'اللَّهُمَّ صَلِّ وَسَلِّمْ عَلَى نَبِيِّنَا مُحَمَّدٍ',
    transliteration: 'Allāhumma ṣalli wa sallim ʿalā nabiyyinā Muḥammad',
    meaning: {
      en: 'O Allah, bless our Prophet Muhammad and give him peace.',
      id: 'Ya Allah, curahkan selawat dan salam kepada nabi kami, Muhammad.',
    },
    suggestedCount: 10,
    citation: 'At-Tabarani, in Majmaʿ az-Zawaʾid 10/120',
  },
} satisfies Record<string, Recitation>;
