import { expect, it } from 'vitest';

import { parseNewerTopic } from '../../content/publishedTopics';
import {
  buildTopicDocuments,
  publishChangedTopics,
} from '../../scripts/topics/publishChangedTopics';
import { createDriver } from './support/school';

const TOPICS = buildTopicDocuments();

async function publishFirstRevision() {
  const driver = createDriver();
  await publishChangedTopics(driver.db.firestore, TOPICS, 0);
  return driver.db.firestore;
}

it('writes only the corrected topic', async () => {
  const firestore = await publishFirstRevision();
  const corrected = TOPICS.map((topic) =>
    topic.id === 'iqlab' ? { ...topic, glossEn: 'Corrected' } : topic,
  );
  expect(await publishChangedTopics(firestore, corrected, 1)).toEqual({
    changedTopicIds: ['iqlab'],
    revision: 2,
  });
});

it('refuses a checkout that is behind the server', async () => {
  const firestore = await publishFirstRevision();
  await expect(publishChangedTopics(firestore, TOPICS, 0)).rejects.toThrow('Update this checkout');
});

it('overrides only a bundle with an older revision', async () => {
  const firestore = await publishFirstRevision();
  const published = (await firestore.doc('topics/iqlab').get()).data();
  expect(parseNewerTopic(published, 0)).toEqual({
    ...TOPICS.find(({ id }) => id === 'iqlab'),
    revision: 1,
  });
  expect(parseNewerTopic(published, 1)).toBeNull();
});
