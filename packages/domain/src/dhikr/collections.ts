import type { RecitationId } from './recitations/index.ts';

export const COLLECTION_IDS = [
  'morning',
  'evening',
  'after-prayer',
  'before-sleep',
  'general',
  'ramadan',
] as const;
export type CollectionId = (typeof COLLECTION_IDS)[number];

export interface CollectionStep {
  /** Occurs at most once in a collection. */
  dhikrId: RecitationId;
  count: number;
  /** Set when the step follows only some of the five prayers. */
  restriction?: 'afterFajr' | 'afterFajrAndMaghrib';
}

function listFinalSurahSteps(count: number): CollectionStep[] {
  return [
    { dhikrId: 'al-ikhlas', count },
    { dhikrId: 'al-falaq', count },
    { dhikrId: 'an-nas', count },
  ];
}

/** The morning and evening sets differ only in the wording of six steps and in `additionalSteps`. */
function listTimeOfDaySteps(
  time: 'morning' | 'evening',
  additionalSteps: CollectionStep[],
): CollectionStep[] {
  return [
    { dhikrId: 'ayat-al-kursi', count: 1 },
    ...listFinalSurahSteps(3),
    { dhikrId: `${time}-dominion`, count: 1 },
    { dhikrId: `${time}-by-you`, count: 1 },
    { dhikrId: 'sayyid-al-istighfar', count: 1 },
    { dhikrId: `${time}-witness`, count: 4 },
    { dhikrId: `${time}-gratitude`, count: 1 },
    { dhikrId: 'good-health', count: 3 },
    { dhikrId: 'allah-is-enough', count: 7 },
    { dhikrId: 'pardon-and-safety', count: 1 },
    { dhikrId: 'knower-of-the-unseen', count: 1 },
    { dhikrId: 'protecting-name', count: 3 },
    { dhikrId: 'contentment', count: 3 },
    { dhikrId: 'plea-for-mercy', count: 1 },
    { dhikrId: `${time}-goodness`, count: 1 },
    { dhikrId: `${time}-fitrah`, count: 1 },
    { dhikrId: 'glory-and-praise', count: 100 },
    { dhikrId: 'full-tahlil', count: 10 },
    ...additionalSteps,
    { dhikrId: 'istighfar', count: 100 },
    { dhikrId: 'salawat', count: 10 },
  ];
}

export const COLLECTION_STEPS: Record<CollectionId, CollectionStep[]> = {
  morning: listTimeOfDaySteps('morning', [
    { dhikrId: 'boundless-praise', count: 3 },
    { dhikrId: 'useful-knowledge', count: 1 },
  ]),
  evening: listTimeOfDaySteps('evening', [{ dhikrId: 'perfect-words', count: 3 }]),
  'after-prayer': [
    { dhikrId: 'astaghfirullah', count: 3 },
    { dhikrId: 'source-of-peace', count: 1 },
    { dhikrId: 'none-can-withhold', count: 1 },
    { dhikrId: 'sincere-devotion', count: 1 },
    { dhikrId: 'help-to-remember', count: 1 },
    { dhikrId: 'subhanallah', count: 33 },
    { dhikrId: 'alhamdulillah', count: 33 },
    { dhikrId: 'allahu-akbar', count: 33 },
    { dhikrId: 'full-tahlil', count: 1 },
    { dhikrId: 'ayat-al-kursi', count: 1 },
    ...listFinalSurahSteps(1),
    { dhikrId: 'giver-of-life', count: 10, restriction: 'afterFajrAndMaghrib' },
    { dhikrId: 'useful-knowledge', count: 1, restriction: 'afterFajr' },
  ],
  'before-sleep': [
    ...listFinalSurahSteps(3),
    { dhikrId: 'ayat-al-kursi', count: 1 },
    { dhikrId: 'al-baqarah-ending', count: 1 },
    { dhikrId: 'lying-down', count: 1 },
    { dhikrId: 'keeper-of-the-soul', count: 1 },
    { dhikrId: 'day-of-rising', count: 3 },
    { dhikrId: 'in-your-name', count: 1 },
    { dhikrId: 'subhanallah', count: 33 },
    { dhikrId: 'alhamdulillah', count: 33 },
    { dhikrId: 'allahu-akbar', count: 34 },
    { dhikrId: 'food-and-shelter', count: 1 },
    { dhikrId: 'knower-of-the-unseen', count: 1 },
    { dhikrId: 'entrusting-the-self', count: 1 },
  ],
  general: [
    { dhikrId: 'subhanallah', count: 33 },
    { dhikrId: 'alhamdulillah', count: 33 },
    { dhikrId: 'allahu-akbar', count: 33 },
    { dhikrId: 'tahlil', count: 33 },
    { dhikrId: 'two-beloved-phrases', count: 10 },
    { dhikrId: 'four-beloved-phrases', count: 10 },
    { dhikrId: 'hawqalah', count: 10 },
    { dhikrId: 'full-tahlil', count: 100 },
    { dhikrId: 'salawat', count: 10 },
  ],
  ramadan: [
    { dhikrId: 'iftar', count: 1 },
    { dhikrId: 'iftar-forgiveness', count: 1 },
    { dhikrId: 'iftar-host', count: 1 },
    { dhikrId: 'laylat-al-qadr', count: 3 },
  ],
};
