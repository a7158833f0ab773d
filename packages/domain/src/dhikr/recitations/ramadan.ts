import type { Recitation } from './recitation.ts';

export const RAMADAN_RECITATIONS = {
  iftar: {
    title: { en: 'At iftar', id: 'Doa berbuka puasa' },
    arabic: 'ذَهَبَ الظَّمَأُ، وَابْتَلَّتِ الْعُرُوقُ، وَثَبَتَ الْأَجْرُ إِنْ شَاءَ اللَّهُ',
    transliteration: 'Dhahabaẓ-ẓamaʾ, wabtallatil-ʿurūq, wa thabatal-ajru in shāʾallāh.',
    meaning: {
      en: 'The thirst has gone, the veins are refreshed, and the reward is sure, if Allah wills.',
      id: 'Dahaga telah pergi, urat-urat telah basah, dan pahala telah pasti, insyaallah.',
    },
    suggestedCount: 1,
    citation: 'Abu Dawud 2357',
  },
  'iftar-forgiveness': {
    title: { en: 'For forgiveness at iftar', id: 'Memohon ampun saat berbuka' },
    arabic: 'اللَّهُمَّ إِنِّي أَسْأَلُكَ بِرَحْمَتِكَ الَّتِي وَسِعَتْ كُلَّ شَيْءٍ أَنْ تَغْفِرَ لِي',
    transliteration: 'Allāhumma innī asʾaluka bi-raḥmatikal-latī wasiʿat kulla shayʾin an taghfira lī',
    meaning: {
      en: 'O Allah, by Your mercy that embraces everything, I ask You to forgive me.',
      id: 'Ya Allah, dengan rahmat-Mu yang meliputi segalanya, aku memohon agar Engkau mengampuniku.',
    },
    suggestedCount: 1,
    citation: 'Ibn Majah 1753',
  },
  'iftar-host': {
    title: { en: 'For the host of an iftar', id: 'Untuk tuan rumah buka puasa' },
    arabic: 'أَفْطَرَ عِنْدَكُمُ الصَّائِمُونَ، وَأَكَلَ طَعَامَكُمُ الْأَبْرَارُ، وَصَلَّتْ عَلَيْكُمُ الْمَلَائِكَةُ',
    transliteration: 'Afṭara ʿindakumuṣ-ṣāʾimūn, wa akala ṭaʿāmakumul-abrār, wa ṣallat ʿalaykumul-malāʾikah.',
    meaning: {
      en: 'May those who fast break their fast with you, may good people eat your food, and may the angels pray for you.',
      id: 'Semoga orang yang berpuasa berbuka di tempat kalian, orang baik menyantap hidangan kalian, dan para malaikat mendoakan kalian.',
    },
    suggestedCount: 1,
    citation: 'Abu Dawud 3854',
  },
  'laylat-al-qadr': {
    title: { en: 'On Laylat al-Qadr', id: 'Doa Lailatulqadar' },
    arabic: 'اللَّهُمَّ إِنَّكَ عَفُوٌّ تُحِبُّ الْعَفْوَ فَاعْفُ عَنِّي',
    transliteration: 'Allāhumma innaka ʿafuwwun tuḥibbul-ʿafwa faʿfu ʿannī',
    meaning: {
      en: 'O Allah, You are the One who pardons and You love to pardon, so pardon me.',
      id: 'Ya Allah, Engkau Maha Pemaaf dan suka memaafkan, maka maafkanlah aku.',
    },
    suggestedCount: 3,
    citation: 'Ibn Majah 3850',
  },
} satisfies Record<string, Recitation>;
