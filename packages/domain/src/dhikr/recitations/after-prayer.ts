import type { Recitation } from './recitation.ts';

export const AFTER_PRAYER_RECITATIONS = {
  astaghfirullah: {
    title: { en: 'Astaghfirullah', id: 'Astaghfirullah' },
    arabic: 'أَسْتَغْفِرُ اللَّهَ',
    transliteration: 'Astaghfirullāh',
    meaning: { en: 'I ask Allah to forgive me.', id: 'Aku memohon ampun kepada Allah.' },
    suggestedCount: 3,
    citation: 'Muslim 591',
  },
  'source-of-peace': {
    title: { en: 'You are Peace', id: 'Engkaulah sumber kedamaian' },
    arabic: 'اللَّهُمَّ أَنْتَ السَّلَامُ، وَمِنْكَ السَّلَامُ، تَبَارَكْتَ يَا ذَا الْجَلَالِ وَالْإِكْرَامِ',
    transliteration: 'Allāhumma antas-salām, wa minkas-salām, tabārakta yā dhal-jalāli wal-ikrām.',
    meaning: {
      en: 'O Allah, You are Peace, and peace comes from You. Blessed are You, Lord of majesty and honour.',
      id: 'Ya Allah, Engkau Mahadamai, dan dari-Mu datang kedamaian. Mahaberkah Engkau, wahai Pemilik keagungan dan kemuliaan.',
    },
    suggestedCount: 1,
    citation: 'Muslim 591',
  },
  'none-can-withhold': {
    title: { en: 'None can withhold what You give', id: 'Tiada penghalang pemberian-Mu' },
    arabic:
      'لَا إِلَٰهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، اللَّهُمَّ لَا مَانِعَ لِمَا أَعْطَيْتَ، وَلَا مُعْطِيَ لِمَا مَنَعْتَ، وَلَا يَنْفَعُ ذَا الْجَدِّ مِنْكَ الْجَدُّ',
    transliteration:
      'Lā ilāha illallāhu waḥdahu lā sharīka lah, lahul-mulku wa lahul-ḥamd, wa huwa ʿalā kulli shayʾin qadīr, Allāhumma lā māniʿa limā aʿṭayt, wa lā muʿṭiya limā manaʿt, wa lā yanfaʿu dhal-jaddi minkal-jadd.',
    meaning: {
      en: 'There is no god but Allah alone, who has no partner. Dominion and praise are His, and He has power over everything. O Allah, none can withhold what You give or give what You withhold, and no one’s fortune can help them against You.',
      id: 'Tiada tuhan selain Allah semata, tanpa sekutu. Kerajaan dan pujian adalah milik-Nya, dan Dia berkuasa atas segala sesuatu. Ya Allah, tak ada yang dapat menahan pemberian-Mu atau memberi apa yang Engkau tahan, dan kekayaan tidak menolong pemiliknya di hadapan-Mu.',
    },
    suggestedCount: 1,
    citation: 'Al-Bukhari 844, Muslim 593',
  },
  'sincere-devotion': {
    title: { en: 'We worship Him alone', id: 'Hanya Dia yang kami sembah' },
    arabic:
      'لَا إِلَٰهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ، لَا إِلَٰهَ إِلَّا اللَّهُ، وَلَا نَعْبُدُ إِلَّا إِيَّاهُ، لَهُ النِّعْمَةُ وَلَهُ الْفَضْلُ وَلَهُ الثَّنَاءُ الْحَسَنُ، لَا إِلَٰهَ إِلَّا اللَّهُ مُخْلِصِينَ لَهُ الدِّينَ وَلَوْ كَرِهَ الْكَافِرُونَ',
    transliteration:
      'Lā ilāha illallāhu waḥdahu lā sharīka lah, lahul-mulku wa lahul-ḥamd, wa huwa ʿalā kulli shayʾin qadīr, lā ḥawla wa lā quwwata illā billāh, lā ilāha illallāh, wa lā naʿbudu illā iyyāh, lahun-niʿmatu wa lahul-faḍlu wa lahuth-thanāʾul-ḥasan, lā ilāha illallāhu mukhliṣīna lahud-dīna wa law karihal-kāfirūn.',
    meaning: {
      en: 'There is no god but Allah alone, who has no partner. Dominion and praise are His, and He has power over everything. There is no power or strength except through Allah. There is no god but Allah, and we worship only Him. Every blessing, every favour and all fine praise are His. There is no god but Allah; we devote our faith to Him alone, though those who disbelieve may hate it.',
      id: 'Tiada tuhan selain Allah semata, tanpa sekutu. Kerajaan dan pujian adalah milik-Nya, dan Dia berkuasa atas segala sesuatu. Tiada daya dan kekuatan kecuali dari Allah. Tiada tuhan selain Allah, dan hanya Dia yang kami sembah. Segala nikmat, karunia, dan sanjungan indah adalah milik-Nya. Tiada tuhan selain Allah; kami memurnikan agama untuk-Nya, walau kaum yang ingkar membencinya.',
    },
    suggestedCount: 1,
    citation: 'Muslim 594',
  },
  'help-to-remember': {
    title: { en: 'Help me remember You', id: 'Bantulah aku mengingat-Mu' },
    arabic: 'اللَّهُمَّ أَعِنِّي عَلَى ذِكْرِكَ وَشُكْرِكَ وَحُسْنِ عِبَادَتِكَ',
    transliteration: 'Allāhumma aʿinnī ʿalā dhikrika wa shukrika wa ḥusni ʿibādatik',
    meaning: {
      en: 'O Allah, help me to remember You, thank You and worship You well.',
      id: 'Ya Allah, bantulah aku mengingat-Mu, bersyukur kepada-Mu, dan beribadah kepada-Mu dengan baik.',
    },
    suggestedCount: 1,
    citation: 'Abu Dawud 1522',
  },
  'giver-of-life': {
    title: { en: 'He gives life and death', id: 'Dia menghidupkan dan mematikan' },
    arabic: 'لَا إِلَٰهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، يُحْيِي وَيُمِيتُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ',
    transliteration:
      'Lā ilāha illallāhu waḥdahu lā sharīka lah, lahul-mulku wa lahul-ḥamd, yuḥyī wa yumīt, wa huwa ʿalā kulli shayʾin qadīr.',
    meaning: {
      en: 'There is no god but Allah alone, who has no partner. Dominion and praise are His. He gives life and brings death, and He has power over everything.',
      id: 'Tiada tuhan selain Allah semata, tanpa sekutu. Kerajaan dan pujian adalah milik-Nya. Dia menghidupkan dan mematikan, dan Dia berkuasa atas segala sesuatu.',
    },
    suggestedCount: 10,
    citation: 'At-Tirmidhi 3474',
  },
} satisfies Record<string, Recitation>;
