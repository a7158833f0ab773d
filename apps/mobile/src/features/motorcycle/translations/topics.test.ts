import { TOPIC_IDS } from '@campus/domain';
import { expect, test } from 'vitest';
import { en, id } from './index';

const countListItems = ({ warningSigns, tools, steps }) => [warningSigns.length, tools.length, steps.length];

test.each(TOPIC_IDS)('the lists of topic %s have the same lengths in both languages', (topicId) => {
  expect(countListItems(id.topics[topicId])).toEqual(countListItems(en.topics[topicId]));
});
