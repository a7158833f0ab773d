import type { Recitation } from './recitation.ts';

export const EVENING_RECITATIONS = {
  'evening-dominion': {
    title: { en: 'The evening belongs to Allah', id: 'Petang ini milik Allah' },
    arabic:
      'أَمْسَيْنَا وَأَمْسَى الْمُلْكُ لِلَّهِ، وَالْحَمْدُ لِلَّهِ، لَا إِلَٰهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، رَبِّ أَسْأَلُكَ خَيْرَ مَا فِي هَٰذِهِ اللَّيْلَةِ وَخَيْرَ مَا بَعْدَهَا، وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِي هَٰذِهِ اللَّيْلَةِ وَشَرِّ مَا بَعْدَهَا، رَبِّ أَعُوذُ بِكَ مِنَ الْكَسَلِ وَسُوءِ الْكِبَرِ، رَبِّ أَعُوذُ بِكَ مِنْ عَذَابٍ فِي النَّارِ وَعَذَابٍ فِي الْقَبْرِ',
    transliteration:
      'Amsaynā wa amsal-mulku lillāh, wal-ḥamdu lillāh, lā ilāha illallāhu waḥdahu lā sharīka lah, lahul-mulku wa lahul-ḥamd, wa huwa ʿalā kulli shayʾin qadīr, rabbi asʾaluka khayra mā fī hādhihil-laylati wa khayra mā baʿdahā, wa aʿūdhu bika min sharri mā fī hādhihil-laylati wa sharri mā baʿdahā, rabbi aʿūdhu bika minal-kasali wa sūʾil-kibar, rabbi aʿūdhu bika min ʿadhābin fin-nāri wa ʿadhābin fil-qabr.',
    meaning: {
      en: 'Evening has come to us, and all dominion is Allah’s. Praise be to Allah. There is no god but Allah alone, who has no partner. Dominion and praise are His, and He has power over everything. My Lord, I ask You for the good of this night and of what follows it, and I take refuge with You from the harm of this night and of what follows it. My Lord, I take refuge with You from laziness and the misery of old age. My Lord, I take refuge with You from punishment in the Fire and punishment in the grave.',
      id: 'Petang tiba bagi kami, dan seluruh kerajaan milik Allah. Segala puji bagi Allah. Tiada tuhan selain Allah semata, tanpa sekutu. Kerajaan dan pujian adalah milik-Nya, dan Dia berkuasa atas segala sesuatu. Tuhanku, aku memohon kebaikan malam ini dan sesudahnya, dan aku berlindung kepada-Mu dari keburukan malam ini dan sesudahnya. Tuhanku, aku berlindung kepada-Mu dari rasa malas dan buruknya masa tua. Tuhanku, aku berlindung kepada-Mu dari azab neraka dan azab kubur.',
    },
    suggestedCount: 1,
    citation: 'Muslim 2723',
  },
  'evening-by-you': {
    title: { en: 'By You we reach the evening', id: 'Karena-Mu kami memasuki petang' },
    arabic: 'اللَّهُمَّ بِكَ أَمْسَيْنَا، وَبِكَ أَصْبَحْنَا، وَبِكَ نَحْيَا، وَبِكَ نَمُوتُ، وَإِلَيْكَ الْمَصِيرُ',
    transliteration:
      'Allāhumma bika amsaynā, wa bika aṣbaḥnā, wa bika naḥyā, wa bika namūt, wa ilaykal-maṣīr.',
    meaning: {
      en: 'O Allah, by You we reach the evening and by You we reach the morning. By You we live and by You we die, and the journey ends with You.',
      id: 'Ya Allah, karena-Mu kami memasuki petang dan karena-Mu kami memasuki pagi. Karena-Mu kami hidup dan karena-Mu kami mati, dan kepada-Mu kami kembali.',
    },
    suggestedCount: 1,
    citation: 'At-Tirmidhi 3391',
  },
  'evening-witness': {
    title: { en: 'Evening testimony', id: 'Persaksian petang' },
    arabic:
      'اللَّهُمَّ إِنِّي أَمْسَيْتُ أُشْهِدُكَ، وَأُشْهِدُ حَمَلَةَ عَرْشِكَ، وَمَلَائِكَتَكَ وَجَمِيعَ خَلْقِكَ، أَنَّكَ أَنْتَ اللَّهُ لَا إِلَٰهَ إِلَّا أَنْتَ وَحْدَكَ لَا شَرِيكَ لَكَ، وَأَنَّ مُحَمَّدًا عَبْدُكَ وَرَسُولُكَ',
    transliteration:
      'Allāhumma innī amsaytu ushhiduk, wa ushhidu ḥamalata ʿarshik, wa malāʾikataka wa jamīʿa khalqik, annaka antallāhu lā ilāha illā anta waḥdaka lā sharīka lak, wa anna Muḥammadan ʿabduka wa rasūluk.',
    meaning: {
      en: 'O Allah, this evening I call You, the bearers of Your Throne, Your angels and all Your creation to witness that You are Allah, that there is no god but You alone, with no partner, and that Muhammad is Your servant and Messenger.',
      id: 'Ya Allah, petang ini aku menjadikan Engkau, para pemikul Arasy-Mu, para malaikat-Mu, dan seluruh ciptaan-Mu saksi bahwa Engkaulah Allah, tiada tuhan selain Engkau semata, tanpa sekutu, dan bahwa Muhammad adalah hamba dan utusan-Mu.',
    },
    suggestedCount: 4,
    citation: 'Abu Dawud 5069',
  },
  'evening-gratitude': {
    title: { en: 'Evening gratitude', id: 'Syukur petang' },
    arabic: 'اللَّهُمَّ مَا أَمْسَى بِي مِنْ نِعْمَةٍ أَوْ بِأَحَدٍ مِنْ خَلْقِكَ فَمِنْكَ وَحْدَكَ لَا شَرِيكَ لَكَ، فَلَكَ الْحَمْدُ وَلَكَ الشُّكْرُ',
    transliteration:
      'Allāhumma mā amsā bī min niʿmatin aw bi-aḥadin min khalqika fa-minka waḥdaka lā sharīka lak, fa-lakal-ḥamdu wa lakash-shukr.',
    meaning: {
      en: 'O Allah, this evening every blessing that I or any of Your creatures have is from You alone, who have no partner. So all praise and all thanks are Yours.',
      id: 'Ya Allah, petang ini setiap nikmat yang ada padaku atau pada siapa pun ciptaan-Mu berasal dari-Mu semata, tanpa sekutu. Maka segala puji dan syukur hanya untuk-Mu.',
    },
    suggestedCount: 1,
    citation: 'Abu Dawud 5073',
  },
  'evening-goodness': {
    title: { en: 'The good of this night', id: 'Kebaikan malam ini' },
    arabic:
      'أَمْسَيْنَا وَأَمْسَى الْمُلْكُ لِلَّهِ رَبِّ الْعَالَمِينَ، اللَّهُمَّ إِنِّي أَسْأَلُكَ خَيْرَ هَٰذِهِ اللَّيْلَةِ، فَتْحَهَا وَنَصْرَهَا وَنُورَهَا وَبَرَكَتَهَا وَهُدَاهَا، وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِيهَا وَشَرِّ مَا بَعْدَهَا',
    transliteration:
      'Amsaynā wa amsal-mulku lillāhi rabbil-ʿālamīn, Allāhumma innī asʾaluka khayra hādhihil-laylah, fatḥahā wa naṣrahā wa nūrahā wa barakatahā wa hudāhā, wa aʿūdhu bika min sharri mā fīhā wa sharri mā baʿdahā.',
    meaning: {
      en: 'Evening has come to us, and all dominion is Allah’s, Lord of the worlds. O Allah, I ask You for the good of this night: its success, help, light, blessing and guidance. I take refuge with You from the harm in it and the harm that follows it.',
      id: 'Petang tiba bagi kami, dan seluruh kerajaan milik Allah, Tuhan semesta alam. Ya Allah, aku memohon kebaikan malam ini: kemenangan, pertolongan, cahaya, berkah, dan petunjuknya. Aku berlindung kepada-Mu dari keburukan di dalamnya dan sesudahnya.',
    },
    suggestedCount: 1,
    citation: 'Abu Dawud 5084',
  },
  'evening-fitrah': {
    title: { en: 'An evening in the faith', id: 'Petang di atas fitrah' },
    arabic:
      'أَمْسَيْنَا عَلَى فِطْرَةِ الْإِسْلَامِ، وَعَلَى كَلِمَةِ الْإِخْلَاصِ، وَعَلَى دِينِ نَبِيِّنَا مُحَمَّدٍ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ، وَعَلَى مِلَّةِ أَبِينَا إِبْرَاهِيمَ حَنِيفًا مُسْلِمًا وَمَا كَانَ مِنَ الْمُشْرِكِينَ',
    transliteration:
      'Amsaynā ʿalā fiṭratil-islām, wa ʿalā kalimatil-ikhlāṣ, wa ʿalā dīni nabiyyinā Muḥammadin ṣallallāhu ʿalayhi wa sallam, wa ʿalā millati abīnā Ibrāhīma ḥanīfan musliman wa mā kāna minal-mushrikīn.',
    meaning: {
      en: 'We begin the evening in the natural way of Islam, on the word of sincere faith, in the religion of our Prophet Muhammad, may Allah bless him and give him peace, and on the path of our father Ibrahim, who was upright, submitted to Allah and was no idolater.',
      id: 'Kami memasuki petang di atas fitrah Islam, kalimat ikhlas, agama nabi kami Muhammad, semoga selawat dan salam Allah tercurah kepadanya, dan jalan bapak kami Ibrahim, yang lurus, berserah diri, dan bukan orang musyrik.',
    },
    suggestedCount: 1,
    citation: 'Ahmad 3/406',
  },
  'perfect-words': {
    title: { en: 'Refuge in His perfect words', id: 'Berlindung dengan kalimat-Nya' },
    arabic: 'أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّاتِ مِنْ شَرِّ مَا خَلَقَ',
    transliteration: 'Aʿūdhu bi-kalimātillāhit-tāmmāti min sharri mā khalaq',
    meaning: {
      en: 'I take refuge in Allah’s perfect words from the harm of what He created.',
      id: 'Aku berlindung dengan kalimat Allah yang sempurna dari kejahatan ciptaan-Nya.',
    },
    suggestedCount: 3,
    citation: 'Muslim 2709',
  },
} satisfies Record<string, Recitation>;
