import { expect, test } from 'vitest';
import { computeCollectionProgress } from './collection-progress.ts';
import { COLLECTION_STEPS } from './collections.ts';

/** The first key of `countsByDhikrId` is the most recently counted step. */
function computeProgress(collectionId, countsByDhikrId) {
  const counters = Object.entries(countsByDhikrId).map(([dhikrId, count]) => ({
    groupId: collectionId,
    dhikrId,
    count,
  }));
  return computeCollectionProgress(collectionId, counters);
}

test.each([
  ['starts at the first step', {}, 'ayat-al-kursi'],
  ['stays on an incomplete step', { 'al-ikhlas': 2, 'ayat-al-kursi': 1 }, 'al-ikhlas'],
  ['advances when a count is complete', { 'al-ikhlas': 3, 'ayat-al-kursi': 1 }, 'al-falaq'],
  ['continues forward after a skipped step', { 'al-falaq': 3 }, 'an-nas'],
  ['returns to a skipped step after the last one', { salawat: 10 }, 'ayat-al-kursi'],
])('%s', (_, counts, expectedDhikrId) => {
  expect(computeProgress('morning', counts).nextStep.dhikrId).toBe(expectedDhikrId);
});

test('has no next step when every count is complete', () => {
  const counts = { 'laylat-al-qadr': 3, 'iftar-host': 1, 'iftar-forgiveness': 1, iftar: 1 };

  expect(computeProgress('ramadan', counts)).toMatchObject({ status: 'complete', nextStep: undefined });
});

test('the after-prayer collection is complete without the steps for Fajr and Maghrib', () => {
  const counters = COLLECTION_STEPS['after-prayer']
    .filter((step) => !step.restriction)
    .map((step) => ({ ...step, groupId: 'after-prayer' }));

  expect(computeCollectionProgress('after-prayer', counters).status).toBe('complete');
});

test('ignores a recitation that was counted in another collection', () => {
  const counters = [{ groupId: 'morning', dhikrId: 'ayat-al-kursi', count: 1 }];

  expect(computeCollectionProgress('evening', counters).status).toBe('unstarted');
});
