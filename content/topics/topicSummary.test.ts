import { expect, test } from 'vitest';
import { TOPICS } from '.';
import { TOPIC_SUMMARIES } from './generated/topicSummaries';
import { toTopicSummary } from './topicSummary';

test('the generated summaries match the topics', () => {
  expect(Object.values(TOPIC_SUMMARIES), 'run npm run generate').toEqual(
    TOPICS.map(toTopicSummary),
  );
});
