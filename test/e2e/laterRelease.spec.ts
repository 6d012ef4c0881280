import { expect, test } from './support/authoring';
import { getVisibleText } from './support/classroom';

test('a draft on a topic from a later release opens', async ({ openDraft, page }) => {
  await openDraft('review', { topicId: 'later-topic' });

  await expect(getVisibleText(page, /^Another topic/)).toBeVisible();
});
