import type { Recitation } from './recitation.ts';

const BASMALAH = 'بِسْمِ اللَّهِ الرَّحْمَٰنِ الرَّحِيمِ';

function prependBasmalah({ arabic, transliteration, meaning, ...surah }: Recitation): Recitation {
  return {
    ...surah,
    arabic: `${BASMALAH}\n${arabic}`,
    transliteration: `Bismillāhir-raḥmānir-raḥīm. ${transliteration}`,
    meaning: {
      en: `In the name of Allah, the Most Gracious, the Most Merciful. ${meaning.en}`,
      id: `Dengan nama Allah Yang Maha Pengasih, Maha Penyayang. ${meaning.id}`,
    },
  };
}

// The space before each verse number and pause mark is U+00A0, so that no line starts with one.
export const QURAN_RECITATIONS = {
  'ayat-al-kursi': {
    title: { en: 'Ayat al-Kursi', id: 'Ayat Kursi' },
    arabic:
      'اللَّهُ لَا إِلَٰهَ إِلَّا هُوَ الْحَيُّ الْقَيُّومُ ۚ لَا تَأْخُذُهُ سِنَةٌ وَلَا نَوْمٌ ۚ لَهُ مَا فِي السَّمَاوَاتِ وَمَا فِي الْأَرْضِ ۗ مَنْ ذَا الَّذِي يَشْفَعُ عِنْدَهُ إِلَّا بِإِذْنِهِ ۚ يَعْلَمُ مَا بَيْنَ أَيْدِيهِمْ وَمَا خَلْفَهُمْ ۖ وَلَا يُحِيطُونَ بِشَيْءٍ مِنْ عِلْمِهِ إِلَّا بِمَا شَاءَ ۚ وَسِعَ كُرْسِيُّهُ السَّمَاوَاتِ وَالْأَرْضَ ۖ وَلَا يَئُودُهُ حِفْظُهُمَا ۚ وَهُوَ الْعَلِيُّ الْعَظِيمُ ﴿٢٥٥﴾',
    transliteration:
      'Allāhu lā ilāha illā huwal-ḥayyul-qayyūm, lā taʾkhudhuhu sinatun wa lā nawm, lahu mā fis-samāwāti wa mā fil-arḍ, man dhal-ladhī yashfaʿu ʿindahu illā bi-idhnih, yaʿlamu mā bayna aydīhim wa mā khalfahum, wa lā yuḥīṭūna bi-shayʾin min ʿilmihi illā bimā shāʾ, wasiʿa kursiyyuhus-samāwāti wal-arḍ, wa lā yaʾūduhu ḥifẓuhumā, wa huwal-ʿaliyyul-ʿaẓīm.',
    meaning: {
      en: 'Allah: there is no god but He, the Living, who sustains all. Neither drowsiness nor sleep takes hold of Him. Everything in the heavens and on earth is His. Who could plead with Him unless He allows it? He knows what lies ahead of them and what lies behind them, and they grasp nothing of His knowledge except what He wills. His Seat spans the heavens and the earth, and guarding them does not tire Him. He is the Most High, the Magnificent.',
      id: 'Allah, tiada tuhan selain Dia, Yang Mahahidup dan menopang segalanya. Kantuk dan tidur tidak menyentuh-Nya. Segala yang di langit dan di bumi adalah milik-Nya. Siapa yang dapat memberi syafaat di hadapan-Nya tanpa izin-Nya? Dia tahu yang ada di depan dan di belakang mereka, sedangkan mereka tidak menjangkau ilmu-Nya selain yang Dia kehendaki. Kursi-Nya seluas langit dan bumi, dan menjaga keduanya tidak melelahkan-Nya. Dialah Yang Mahatinggi, Mahaagung.',
    },
    suggestedCount: 1,
    citation: 'Al-Baqarah 2:255',
  },
  'al-ikhlas': prependBasmalah({
    title: { en: 'Surah al-Ikhlas', id: 'Surah Al-Ikhlas' },
    arabic: 'قُلْ هُوَ اللَّهُ أَحَدٌ ﴿١﴾ اللَّهُ الصَّمَدُ ﴿٢﴾ لَمْ يَلِدْ وَلَمْ يُولَدْ ﴿٣﴾ وَلَمْ يَكُنْ لَهُ كُفُوًا أَحَدٌ ﴿٤﴾',
    transliteration:
      'Qul huwallāhu aḥad. Allāhuṣ-ṣamad. Lam yalid wa lam yūlad. Wa lam yakun lahu kufuwan aḥad.',
    meaning: {
      en: 'Say: He is Allah, the One. Allah, on whom all depend. He has no child and was not born, and no one is His equal.',
      id: 'Katakanlah: Dialah Allah Yang Esa. Allah, tempat semua bergantung. Dia tidak beranak dan tidak dilahirkan, dan tak satu pun setara dengan-Nya.',
    },
    suggestedCount: 3,
    citation: 'Al-Ikhlas 112:1–4',
  }),
  'al-falaq': prependBasmalah({
    title: { en: 'Surah al-Falaq', id: 'Surah Al-Falaq' },
    arabic:
      'قُلْ أَعُوذُ بِرَبِّ الْفَلَقِ ﴿١﴾ مِنْ شَرِّ مَا خَلَقَ ﴿٢﴾ وَمِنْ شَرِّ غَاسِقٍ إِذَا وَقَبَ ﴿٣﴾ وَمِنْ شَرِّ النَّفَّاثَاتِ فِي الْعُقَدِ ﴿٤﴾ وَمِنْ شَرِّ حَاسِدٍ إِذَا حَسَدَ ﴿٥﴾',
    transliteration:
      'Qul aʿūdhu bi-rabbil-falaq. Min sharri mā khalaq. Wa min sharri ghāsiqin idhā waqab. Wa min sharrin-naffāthāti fil-ʿuqad. Wa min sharri ḥāsidin idhā ḥasad.',
    meaning: {
      en: 'Say: I take refuge with the Lord of the dawn from the harm of what He created, from the harm of darkness as it falls, from the harm of those who blow on knots, and from the harm of the envious when they envy.',
      id: 'Katakanlah: Aku berlindung kepada Tuhan pemilik fajar dari kejahatan ciptaan-Nya, dari kejahatan malam saat gelapnya turun, dari kejahatan para peniup buhul, dan dari kejahatan pendengki saat ia mendengki.',
    },
    suggestedCount: 3,
    citation: 'Al-Falaq 113:1–5',
  }),
  'an-nas': prependBasmalah({
    title: { en: 'Surah an-Nas', id: 'Surah An-Nas' },
    arabic:
      'قُلْ أَعُوذُ بِرَبِّ النَّاسِ ﴿١﴾ مَلِكِ النَّاسِ ﴿٢﴾ إِلَٰهِ النَّاسِ ﴿٣﴾ مِنْ شَرِّ الْوَسْوَاسِ الْخَنَّاسِ ﴿٤﴾ الَّذِي يُوَسْوِسُ فِي صُدُورِ النَّاسِ ﴿٥﴾ مِنَ الْجِنَّةِ وَالنَّاسِ ﴿٦﴾',
    transliteration:
      'Qul aʿūdhu bi-rabbin-nās. Malikin-nās. Ilāhin-nās. Min sharril-waswāsil-khannās. Alladhī yuwaswisu fī ṣudūrin-nās. Minal-jinnati wan-nās.',
    meaning: {
      en: 'Say: I take refuge with the Lord of all people, the King of all people, the God of all people, from the harm of the whisperer who slips away, who whispers into people’s hearts, whether jinn or human.',
      id: 'Katakanlah: Aku berlindung kepada Tuhan manusia, Raja manusia, Sembahan manusia, dari kejahatan pembisik yang bersembunyi, yang berbisik ke dalam dada manusia, baik dari bangsa jin maupun manusia.',
    },
    suggestedCount: 3,
    citation: 'An-Nas 114:1–6',
  }),
  'al-baqarah-ending': {
    title: { en: 'The last two verses of al-Baqarah', id: 'Dua ayat terakhir Al-Baqarah' },
    arabic:
      'آمَنَ الرَّسُولُ بِمَا أُنْزِلَ إِلَيْهِ مِنْ رَبِّهِ وَالْمُؤْمِنُونَ ۚ كُلٌّ آمَنَ بِاللَّهِ وَمَلَائِكَتِهِ وَكُتُبِهِ وَرُسُلِهِ لَا نُفَرِّقُ بَيْنَ أَحَدٍ مِنْ رُسُلِهِ ۚ وَقَالُوا سَمِعْنَا وَأَطَعْنَا ۖ غُفْرَانَكَ رَبَّنَا وَإِلَيْكَ الْمَصِيرُ ﴿٢٨٥﴾ لَا يُكَلِّفُ اللَّهُ نَفْسًا إِلَّا وُسْعَهَا ۚ لَهَا مَا كَسَبَتْ وَعَلَيْهَا مَا اكْتَسَبَتْ ۗ رَبَّنَا لَا تُؤَاخِذْنَا إِنْ نَسِينَا أَوْ أَخْطَأْنَا ۚ رَبَّنَا وَلَا تَحْمِلْ عَلَيْنَا إِصْرًا كَمَا حَمَلْتَهُ عَلَى الَّذِينَ مِنْ قَبْلِنَا ۚ رَبَّنَا وَلَا تُحَمِّلْنَا مَا لَا طَاقَةَ لَنَا بِهِ ۖ وَاعْفُ عَنَّا وَاغْفِرْ لَنَا وَارْحَمْنَا ۚ أَنْتَ مَوْلَانَا فَانْصُرْنَا عَلَى الْقَوْمِ الْكَافِرِينَ ﴿٢٨٦﴾',
    transliteration:
      'Āmanar-rasūlu bimā unzila ilayhi min rabbihi wal-muʾminūn, kullun āmana billāhi wa malāʾikatihi wa kutubihi wa rusulihi lā nufarriqu bayna aḥadin min rusulih, wa qālū samiʿnā wa aṭaʿnā, ghufrānaka rabbanā wa ilaykal-maṣīr. Lā yukallifullāhu nafsan illā wusʿahā, lahā mā kasabat wa ʿalayhā maktasabat, rabbanā lā tuʾākhidhnā in nasīnā aw akhṭaʾnā, rabbanā wa lā taḥmil ʿalaynā iṣran kamā ḥamaltahu ʿalal-ladhīna min qablinā, rabbanā wa lā tuḥammilnā mā lā ṭāqata lanā bih, waʿfu ʿannā waghfir lanā warḥamnā, anta mawlānā fanṣurnā ʿalal-qawmil-kāfirīn.',
    meaning: {
      en: 'The Messenger believes in what was sent down to him from his Lord, and so do the believers. Each believes in Allah, His angels, His books and His messengers: “We set none of His messengers apart.” They say: “We hear and obey. Forgive us, our Lord; the journey ends with You.” Allah asks of no soul more than it can do. It keeps the good it earns and answers for the wrong it commits. “Our Lord, do not hold it against us if we forget or make a mistake. Our Lord, do not lay on us a burden like the one You laid on those before us. Our Lord, do not load us with what we have no strength to carry. Pardon us, forgive us and have mercy on us. You are our Protector, so help us against those who disbelieve.”',
      id: 'Rasul mengimani apa yang diturunkan Tuhannya kepadanya, begitu pula kaum mukmin. Semuanya beriman kepada Allah, para malaikat, kitab, dan rasul-Nya: “Tak seorang pun rasul-Nya kami bedakan.” Mereka berkata: “Kami mendengar dan taat. Ampunilah kami, Tuhan kami; kepada-Mu kami kembali.” Allah tidak membebani jiwa di luar kesanggupannya. Ia memperoleh kebaikan yang diusahakannya dan menanggung keburukan yang dilakukannya. “Tuhan kami, jangan hukum kami bila kami lupa atau keliru. Tuhan kami, jangan timpakan kepada kami beban seperti yang Engkau timpakan kepada umat sebelum kami. Tuhan kami, jangan pikulkan kepada kami apa yang tak kuat kami pikul. Maafkan, ampuni, dan rahmati kami. Engkau Pelindung kami, maka tolonglah kami menghadapi kaum yang ingkar.”',
    },
    suggestedCount: 1,
    citation: 'Al-Baqarah 2:285–286',
  },
} satisfies Record<string, Recitation>;
