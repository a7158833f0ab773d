import type { Recitation } from './recitation.ts';

export const MORNING_AND_EVENING_RECITATIONS = {
  'sayyid-al-istighfar': {
    title: { en: 'Sayyid al-Istighfar', id: 'Sayyidul Istighfar' },
    arabic:
      'اللَّهُمَّ أَنْتَ رَبِّي لَا إِلَٰهَ إِلَّا أَنْتَ، خَلَقْتَنِي وَأَنَا عَبْدُكَ، وَأَنَا عَلَى عَهْدِكَ وَوَعْدِكَ مَا اسْتَطَعْتُ، أَعُوذُ بِكَ مِنْ شَرِّ مَا صَنَعْتُ، أَبُوءُ لَكَ بِنِعْمَتِكَ عَلَيَّ، وَأَبُوءُ بِذَنْبِي فَاغْفِرْ لِي، فَإِنَّهُ لَا يَغْفِرُ الذُّنُوبَ إِلَّا أَنْتَ',
    transliteration:
      'Allāhumma anta rabbī lā ilāha illā ant, khalaqtanī wa ana ʿabduk, wa ana ʿalā ʿahdika wa waʿdika mastaṭaʿt, aʿūdhu bika min sharri mā ṣanaʿt, abūʾu laka bi-niʿmatika ʿalayy, wa abūʾu bi-dhanbī faghfir lī, fa-innahu lā yaghfirudh-dhunūba illā ant.',
    meaning: {
      en: 'O Allah, You are my Lord; there is no god but You. You created me and I am Your servant. I hold to Your covenant and promise as best I can. I take refuge with You from the harm I have done. I admit Your kindness to me and I admit my sin, so forgive me, for no one forgives sins but You.',
      id: 'Ya Allah, Engkau Tuhanku; tiada tuhan selain Engkau. Engkau menciptakanku dan aku hamba-Mu. Aku memegang perjanjian dan janji-Mu semampuku. Aku berlindung kepada-Mu dari buruknya perbuatanku. Aku mengakui nikmat-Mu kepadaku dan mengakui dosaku, maka ampunilah aku, sebab hanya Engkau yang mengampuni dosa.',
    },
    suggestedCount: 1,
    citation: 'Al-Bukhari 6306',
  },
  'good-health': {
    title: { en: 'For good health', id: 'Memohon kesehatan' },
    arabic:
      'اللَّهُمَّ عَافِنِي فِي بَدَنِي، اللَّهُمَّ عَافِنِي فِي سَمْعِي، اللَّهُمَّ عَافِنِي فِي بَصَرِي، لَا إِلَٰهَ إِلَّا أَنْتَ، اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْكُفْرِ وَالْفَقْرِ، وَأَعُوذُ بِكَ مِنْ عَذَابِ الْقَبْرِ، لَا إِلَٰهَ إِلَّا أَنْتَ',
    transliteration:
      'Allāhumma ʿāfinī fī badanī, Allāhumma ʿāfinī fī samʿī, Allāhumma ʿāfinī fī baṣarī, lā ilāha illā ant, Allāhumma innī aʿūdhu bika minal-kufri wal-faqr, wa aʿūdhu bika min ʿadhābil-qabr, lā ilāha illā ant.',
    meaning: {
      en: 'O Allah, keep my body well. O Allah, keep my hearing well. O Allah, keep my sight well. There is no god but You. O Allah, I take refuge with You from disbelief and poverty, and I take refuge with You from the punishment of the grave. There is no god but You.',
      id: 'Ya Allah, sehatkan badanku. Ya Allah, sehatkan pendengaranku. Ya Allah, sehatkan penglihatanku. Tiada tuhan selain Engkau. Ya Allah, aku berlindung kepada-Mu dari kekufuran dan kemiskinan, dan aku berlindung kepada-Mu dari azab kubur. Tiada tuhan selain Engkau.',
    },
    suggestedCount: 3,
    citation: 'Abu Dawud 5090',
  },
  'allah-is-enough': {
    title: { en: 'Allah is enough for me', id: 'Cukuplah Allah bagiku' },
    arabic: 'حَسْبِيَ اللَّهُ لَا إِلَٰهَ إِلَّا هُوَ عَلَيْهِ تَوَكَّلْتُ، وَهُوَ رَبُّ الْعَرْشِ الْعَظِيمِ',
    transliteration: 'Ḥasbiyallāhu lā ilāha illā huwa ʿalayhi tawakkalt, wa huwa rabbul-ʿarshil-ʿaẓīm.',
    meaning: {
      en: 'Allah is enough for me. There is no god but He. I put my trust in Him, and He is Lord of the mighty Throne.',
      id: 'Cukuplah Allah bagiku. Tiada tuhan selain Dia. Kepada-Nya aku berserah, dan Dialah Tuhan Arasy yang agung.',
    },
    suggestedCount: 7,
    citation: 'Abu Dawud 5081',
  },
  'pardon-and-safety': {
    title: { en: 'For pardon and safety', id: 'Memohon maaf dan keselamatan' },
    arabic:
      'اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَفْوَ وَالْعَافِيَةَ فِي الدُّنْيَا وَالْآخِرَةِ، اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَفْوَ وَالْعَافِيَةَ فِي دِينِي وَدُنْيَايَ وَأَهْلِي وَمَالِي، اللَّهُمَّ اسْتُرْ عَوْرَاتِي وَآمِنْ رَوْعَاتِي، اللَّهُمَّ احْفَظْنِي مِنْ بَيْنِ يَدَيَّ وَمِنْ خَلْفِي، وَعَنْ يَمِينِي وَعَنْ شِمَالِي وَمِنْ فَوْقِي، وَأَعُوذُ بِعَظَمَتِكَ أَنْ أُغْتَالَ مِنْ تَحْتِي',
    transliteration:
      'Allāhumma innī asʾalukal-ʿafwa wal-ʿāfiyata fid-dunyā wal-ākhirah, Allāhumma innī asʾalukal-ʿafwa wal-ʿāfiyata fī dīnī wa dunyāya wa ahlī wa mālī, Allāhummastur ʿawrātī wa āmin rawʿātī, Allāhummaḥfaẓnī min bayni yadayya wa min khalfī, wa ʿan yamīnī wa ʿan shimālī wa min fawqī, wa aʿūdhu bi-ʿaẓamatika an ughtāla min taḥtī.',
    meaning: {
      en: 'O Allah, I ask You for pardon and safety in this world and the next. O Allah, I ask You for pardon and safety in my faith, my daily life, my family and what I own. O Allah, cover my faults and calm my fears. O Allah, guard me from ahead and behind, from my right and my left, and from above. I take refuge in Your greatness from being struck from below.',
      id: 'Ya Allah, aku memohon maaf dan keselamatan di dunia dan akhirat. Ya Allah, aku memohon maaf dan keselamatan dalam agama, kehidupan, keluarga, dan hartaku. Ya Allah, tutupi aibku dan tenangkan ketakutanku. Ya Allah, jagalah aku dari depan dan belakang, dari kanan dan kiri, serta dari atasku. Aku berlindung pada keagungan-Mu agar tidak disergap dari bawahku.',
    },
    suggestedCount: 1,
    citation: 'Abu Dawud 5074, Ibn Majah 3871',
  },
  'knower-of-the-unseen': {
    title: { en: 'Knower of the unseen', id: 'Yang Mengetahui yang gaib' },
    arabic:
      'اللَّهُمَّ عَالِمَ الْغَيْبِ وَالشَّهَادَةِ، فَاطِرَ السَّمَاوَاتِ وَالْأَرْضِ، رَبَّ كُلِّ شَيْءٍ وَمَلِيكَهُ، أَشْهَدُ أَنْ لَا إِلَٰهَ إِلَّا أَنْتَ، أَعُوذُ بِكَ مِنْ شَرِّ نَفْسِي، وَمِنْ شَرِّ الشَّيْطَانِ وَشِرْكِهِ، وَأَنْ أَقْتَرِفَ عَلَى نَفْسِي سُوءًا أَوْ أَجُرَّهُ إِلَى مُسْلِمٍ',
    transliteration:
      'Allāhumma ʿālimal-ghaybi wash-shahādah, fāṭiras-samāwāti wal-arḍ, rabba kulli shayʾin wa malīkah, ashhadu an lā ilāha illā ant, aʿūdhu bika min sharri nafsī, wa min sharrish-shayṭāni wa shirkih, wa an aqtarifa ʿalā nafsī sūʾan aw ajurrahu ilā muslim.',
    meaning: {
      en: 'O Allah, Knower of the unseen and the seen, Maker of the heavens and the earth, Lord and King of everything: I testify that there is no god but You. I take refuge with You from the harm in myself, from the harm of Satan and his call to idolatry, and from wronging myself or bringing wrong on a Muslim.',
      id: 'Ya Allah, Yang Mengetahui yang gaib dan yang tampak, Pencipta langit dan bumi, Tuhan dan Raja segala sesuatu: aku bersaksi tiada tuhan selain Engkau. Aku berlindung kepada-Mu dari keburukan diriku, dari kejahatan setan dan ajakan syiriknya, serta dari berbuat buruk kepada diriku atau menimpakannya kepada seorang muslim.',
    },
    suggestedCount: 1,
    citation: 'At-Tirmidhi 3392, 3529',
  },
  'protecting-name': {
    title: { en: 'Protection in His name', id: 'Perlindungan dengan nama-Nya' },
    arabic: 'بِسْمِ اللَّهِ الَّذِي لَا يَضُرُّ مَعَ اسْمِهِ شَيْءٌ فِي الْأَرْضِ وَلَا فِي السَّمَاءِ، وَهُوَ السَّمِيعُ الْعَلِيمُ',
    transliteration:
      'Bismillāhil-ladhī lā yaḍurru maʿasmihi shayʾun fil-arḍi wa lā fis-samāʾ, wa huwas-samīʿul-ʿalīm.',
    meaning: {
      en: 'In the name of Allah, with whose name nothing on earth or in heaven can do harm. He hears all and knows all.',
      id: 'Dengan nama Allah, yang bersama nama-Nya tak ada apa pun di bumi dan di langit yang dapat mencelakai. Dia Maha Mendengar, Maha Mengetahui.',
    },
    suggestedCount: 3,
    citation: 'Abu Dawud 5088, At-Tirmidhi 3388',
  },
  contentment: {
    title: { en: 'Content with Allah', id: 'Rida kepada Allah' },
    arabic: 'رَضِيتُ بِاللَّهِ رَبًّا، وَبِالْإِسْلَامِ دِينًا، وَبِمُحَمَّدٍ صَلَّى اللَّهُ عَلَيْهِ وَسَلَّمَ نَبِيًّا',
    transliteration:
      'Raḍītu billāhi rabbā, wa bil-islāmi dīnā, wa bi-Muḥammadin ṣallallāhu ʿalayhi wa sallama nabiyyā.',
    meaning: {
      en: 'I am content with Allah as my Lord, Islam as my faith, and Muhammad, may Allah bless him and give him peace, as my Prophet.',
      id: 'Aku rida Allah menjadi Tuhanku, Islam agamaku, dan Muhammad, semoga selawat dan salam Allah tercurah kepadanya, nabiku.',
    },
    suggestedCount: 3,
    citation: 'Abu Dawud 5072, At-Tirmidhi 3389',
  },
  'plea-for-mercy': {
    title: { en: 'A plea for His mercy', id: 'Memohon rahmat-Nya' },
    arabic: 'يَا حَيُّ يَا قَيُّومُ بِرَحْمَتِكَ أَسْتَغِيثُ، أَصْلِحْ لِي شَأْنِي كُلَّهُ، وَلَا تَكِلْنِي إِلَى نَفْسِي طَرْفَةَ عَيْنٍ',
    transliteration:
      'Yā ḥayyu yā qayyūmu bi-raḥmatika astaghīth, aṣliḥ lī shaʾnī kullah, wa lā takilnī ilā nafsī ṭarfata ʿayn.',
    meaning: {
      en: 'O Living One, O Sustainer of all, I call on Your mercy for help. Put all my affairs right, and do not leave me to myself for the blink of an eye.',
      id: 'Wahai Yang Mahahidup, wahai Penopang segalanya, dengan rahmat-Mu aku meminta tolong. Perbaikilah seluruh urusanku, dan jangan biarkan aku bersandar pada diriku walau sekejap mata.',
    },
    suggestedCount: 1,
    citation: 'Al-Hakim 1/545',
  },
} satisfies Record<string, Recitation>;
