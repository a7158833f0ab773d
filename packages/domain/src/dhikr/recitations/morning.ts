import type { Recitation } from './recitation.ts';

export const MORNING_RECITATIONS = {
  'morning-dominion': {
    title: { en: 'The morning belongs to Allah', id: 'Pagi ini milik Allah' },
    arabic:
      'أَصْبَحْنَا وَأَصْبَحَ الْمُلْكُ لِلَّهِ، وَالْحَمْدُ لِلَّهِ، لَا إِلَٰهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ، لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ، وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ، رَبِّ أَسْأَلُكَ خَيْرَ مَا فِي هَٰذَا الْيَوْمِ وَخَيْرَ مَا بَعْدَهُ، وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِي هَٰذَا الْيَوْمِ وَشَرِّ مَا بَعْدَهُ، رَبِّ أَعُوذُ بِكَ مِنَ الْكَسَلِ وَسُوءِ الْكِبَرِ، رَبِّ أَعُوذُ بِكَ مِنْ عَذَابٍ فِي النَّارِ وَعَذَابٍ فِي الْقَبْرِ',
    transliteration:
      'Aṣbaḥnā wa aṣbaḥal-mulku lillāh, wal-ḥamdu lillāh, lā ilāha illallāhu waḥdahu lā sharīka lah, lahul-mulku wa lahul-ḥamd, wa huwa ʿalā kulli shayʾin qadīr, rabbi asʾaluka khayra mā fī hādhal-yawmi wa khayra mā baʿdah, wa aʿūdhu bika min sharri mā fī hādhal-yawmi wa sharri mā baʿdah, rabbi aʿūdhu bika minal-kasali wa sūʾil-kibar, rabbi aʿūdhu bika min ʿadhābin fin-nāri wa ʿadhābin fil-qabr.',
    meaning: {
      en: 'Morning has come to us, and all dominion is Allah’s. Praise be to Allah. There is no god but Allah alone, who has no partner. Dominion and praise are His, and He has power over everything. My Lord, I ask You for the good of this day and of what follows it, and I take refuge with You from the harm of this day and of what follows it. My Lord, I take refuge with You from laziness and the misery of old age. My Lord, I take refuge with You from punishment in the Fire and punishment in the grave.',
      id: 'Pagi tiba bagi kami, dan seluruh kerajaan milik Allah. Segala puji bagi Allah. Tiada tuhan selain Allah semata, tanpa sekutu. Kerajaan dan pujian adalah milik-Nya, dan Dia berkuasa atas segala sesuatu. Tuhanku, aku memohon kebaikan hari ini dan sesudahnya, dan aku berlindung kepada-Mu dari keburukan hari ini dan sesudahnya. Tuhanku, aku berlindung kepada-Mu dari rasa malas dan buruknya masa tua. Tuhanku, aku berlindung kepada-Mu dari azab neraka dan azab kubur.',
    },
    suggestedCount: 1,
    citation: 'Muslim 2723',
  },
  'morning-by-you': {
    title: { en: 'By You we reach the morning', id: 'Karena-Mu kami memasuki pagi' },
    arabic: 'اللَّهُمَّ بِكَ أَصْبَحْنَا، وَبِكَ أَمْسَيْنَا، وَبِكَ نَحْيَا، وَبِكَ نَمُوتُ، وَإِلَيْكَ النُّشُورُ',
    transliteration:
      'Allāhumma bika aṣbaḥnā, wa bika amsaynā, wa bika naḥyā, wa bika namūt, wa ilaykan-nushūr.',
    meaning: {
      en: 'O Allah, by You we reach the morning and by You we reach the evening. By You we live and by You we die, and to You we will be raised.',
      id: 'Ya Allah, karena-Mu kami memasuki pagi dan karena-Mu kami memasuki petang. Karena-Mu kami hidup dan karena-Mu kami mati, dan kepada-Mu kami dibangkitkan.',
    },
    suggestedCount: 1,
    citation: 'At-Tirmidhi 3391',
  },
  'morning-witness': {
    title: { en: 'Morning testimony', id: 'Persaksian pagi' },
    arabic:
      'اللَّهُمَّ إِنِّي أَصْبَحْتُ أُشْهِدُكَ، وَأُشْهِدُ حَمَلَةَ عَرْشِكَ، وَمَلَائِكَتَكَ وَجَمِيعَ خَلْقِكَ، أَنَّكَ أَنْتَ اللَّهُ لَا إِلَٰهَ إِلَّا أَنْتَ وَحْدَكَ لَا شَرِيكَ لَكَ، وَأَنَّ مُحَمَّدًا عَبْدُكَ وَرَسُولُكَ',
    transliteration:
      'Allāhumma innī aṣbaḥtu ushhiduk, wa ushhidu ḥamalata ʿarshik, wa malāʾikataka wa jamīʿa khalqik, annaka antallāhu lā ilāha illā anta waḥdaka lā sharīka lak, wa anna Muḥammadan ʿabduka wa rasūluk.',
    meaning: {
      en: 'O Allah, this morning I call You, the bearers of Your Throne, Your angels and all Your creation to witness that You are Allah, that there is no god but You alone, with no partner, and that Muhammad is Your servant and Messenger.',
      id: 'Ya Allah, pagi ini aku menjadikan Engkau, para pemikul Arasy-Mu, para malaikat-Mu, dan seluruh ciptaan-Mu saksi bahwa Engkaulah Allah, tiada tuhan selain Engkau semata, tanpa sekutu, dan bahwa Muhammad adalah hamba dan utusan-Mu.',
    },
    suggestedCount: 4,
    citation: 'Abu Dawud 5069',
  },
  'morning-gratitude': {
    title: { en: 'Morning gratitude', id: 'Syukur pagi' },
    arabic: 'اللَّهُمَّ مَا أَصْبَحَ بِي مِنْ نِعْمَةٍ أَوْ بِأَحَدٍ مِنْ خَلْقِكَ فَمِنْكَ وَحْدَكَ لَا شَرِيكَ لَكَ، فَلَكَ الْحَمْدُ وَلَكَ الشُّكْرُ',
    transliteration:
      'Allāhumma mā aṣbaḥa bī min niʿmatin aw bi-aḥadin min khalqika fa-minka waḥdaka lā sharīka lak, fa-lakal-ḥamdu wa lakash-shukr.',
    meaning: {
      en: 'O Allah, this morning every blessing that I or any of Your creatures have is from You alone, who have no partner. So all praise and all thanks are Yours.',
      id: 'Ya Allah, pagi ini setiap nikmat yang ada padaku atau pada siapa pun ciptaan-Mu berasal dari-Mu semata, tanpa sekutu. Maka segala puji dan syukur hanya untuk-Mu.',
    },
    suggestedCount: 1,
    citation: 'Abu Dawud 5073',
  },
  'morning-goodness': {
    title: { en: 'The good of this day', id: 'Kebaikan hari ini' },
    arabic:
      'أَصْبَحْنَا وَأَصْبَحَ الْمُلْكُ لِلَّهِ رَبِّ الْعَالَمِينَ، اللَّهُمَّ إِنِّي أَسْأَلُكَ خَيْرَ هَٰذَا الْيَوْمِ، فَتْحَهُ وَنَصْرَهُ وَنُورَهُ وَبَرَكَتَهُ وَهُدَاهُ، وَأَعُوذُ بِكَ مِنْ شَرِّ مَا فِيهِ وَشَرِّ مَا بَعْدَهُ',
    transliteration:
      'Aṣbaḥnā wa aṣbaḥal-mulku lillāhi rabbil-ʿālamīn, Allāhumma innī asʾaluka khayra hādhal-yawm, fatḥahu wa naṣrahu wa nūrahu wa barakatahu wa hudāh, wa aʿūdhu bika min sharri mā fīhi wa sharri mā baʿdah.',
    meaning: {
      en: 'Morning has come to us, and all dominion is Allah’s, Lord of the worlds. O Allah, I ask You for the good of this day: its success, help, light, blessing and guidance. I take refuge with You from the harm in it and the harm that follows it.',
      id: 'Pagi tiba bagi kami, dan seluruh kerajaan milik Allah, Tuhan semesta alam. Ya Allah, aku memohon kebaikan hari ini: kemenangan, pertolongan, cahaya, berkah, dan petunjuknya. Aku berlindung kepada-Mu dari keburukan di dalamnya dan sesudahnya.',
    },
    suggestedCount: 1,
    citation: 'Abu Dawud 5084',
  },
  'morning-fitrah': {
    title: { en: 'A morning in the faith', id: 'Pagi di atas fitrah' },
    arabic:
      'أَصْبَحْنَا عَلَى فِطْرَةِ الْإِسْلَامِ، وَعَلَى كَلِمَةِ الْإِخْلَاصِ، وَعَلَى دِينِ نَبِيِّنَا مُحَمَّدٍ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ، وَعَلَى مِلَّةِ أَبِينَا إِبْرَاهِيمَ حَنِيفًا مُسْلِمًا وَمَا كَانَ مِنَ الْمُشْرِكِينَ',
    transliteration:
      'Aṣbaḥnā ʿalā fiṭratil-islām, wa ʿalā kalimatil-ikhlāṣ, wa ʿalā dīni nabiyyinā Muḥammadin ṣallallāhu ʿalayhi wa sallam, wa ʿalā millati abīnā Ibrāhīma ḥanīfan musliman wa mā kāna minal-mushrikīn.',
    meaning: {
      en: 'We begin the morning in the natural way of Islam, on the word of sincere faith, in the religion of our Prophet Muhammad, may Allah bless him and give him peace, and on the path of our father Ibrahim, who was upright, submitted to Allah and was no idolater.',
      id: 'Kami memasuki pagi di atas fitrah Islam, kalimat ikhlas, agama nabi kami Muhammad, semoga selawat dan salam Allah tercurah kepadanya, dan jalan bapak kami Ibrahim, yang lurus, berserah diri, dan bukan orang musyrik.',
    },
    suggestedCount: 1,
    citation: 'Ahmad 3/406',
  },
  'boundless-praise': {
    title: { en: 'Praise as vast as creation', id: 'Pujian sebanyak ciptaan-Nya' },
    arabic: 'سُبْحَانَ اللَّهِ وَبِحَمْدِهِ، عَدَدَ خَلْقِهِ، وَرِضَا نَفْسِهِ، وَزِنَةَ عَرْشِهِ، وَمِدَادَ كَلِمَاتِهِ',
    transliteration:
      'Subḥānallāhi wa bi-ḥamdih, ʿadada khalqih, wa riḍā nafsih, wa zinata ʿarshih, wa midāda kalimātih.',
    meaning: {
      en: 'Glory and praise be to Allah, as many times as He has creatures, as much as pleases Him, as weighty as His Throne and as endless as the ink of His words.',
      id: 'Mahasuci Allah dan segala puji bagi-Nya, sebanyak ciptaan-Nya, sebesar rida-Nya, seberat Arasy-Nya, dan sebanyak tinta kalimat-Nya.',
    },
    suggestedCount: 3,
    citation: 'Muslim 2726',
  },
  'useful-knowledge': {
    title: { en: 'For useful knowledge', id: 'Memohon ilmu yang bermanfaat' },
    arabic: 'اللَّهُمَّ إِنِّي أَسْأَلُكَ عِلْمًا نَافِعًا، وَرِزْقًا طَيِّبًا، وَعَمَلًا مُتَقَبَّلًا',
    transliteration: 'Allāhumma innī asʾaluka ʿilman nāfiʿā, wa rizqan ṭayyibā, wa ʿamalan mutaqabbalā.',
    meaning: {
      en: 'O Allah, I ask You for useful knowledge, wholesome provision and deeds that You accept.',
      id: 'Ya Allah, aku memohon kepada-Mu ilmu yang bermanfaat, rezeki yang baik, dan amal yang Engkau terima.',
    },
    suggestedCount: 1,
    citation: 'Ibn Majah 925',
  },
} satisfies Record<string, Recitation>;
