import type { Localized } from '../../../language';
import type { TopicId } from '../../../tajweed/syllabus';
import { listNeighbours, listTopicsMistakenFor } from '../neighbours';
import { isOnlyLetterOfKind, type Occurrence } from '../occurrence';
import type { TopicGroup } from './topicGroups';

/** A prompt about one letter, which it identifies by kind: "the ra", "the madd". */
export interface LetterPrompt {
  topicIds: TopicGroup;
  prompt: Localized;
}

export function findPromptForTopic<Prompt extends LetterPrompt>(
  prompts: readonly Prompt[],
  topicId: TopicId,
): Prompt | undefined {
  return prompts.find(({ topicIds }) => topicIds.includes(topicId));
}

/** The rules that are confused with `topicId` and share its prompt. */
export function listConfusableInGroup(
  prompts: readonly LetterPrompt[],
  topicId: TopicId,
): TopicId[] {
  const group = findPromptForTopic(prompts, topicId)?.topicIds ?? [];
  const confusableTopicIds = [...listNeighbours(topicId), ...listTopicsMistakenFor(topicId)];
  return group.filter((other) => confusableTopicIds.includes(other));
}

/**
 * The prompt whose group has both `topicId` and the occurrence's topic. Returns `undefined` if the
 * prompt could mean another letter of the word. A pair's prompt says which letter it means.
 */
export function findUnambiguousPrompt<Prompt extends LetterPrompt>(
  prompts: readonly Prompt[],
  occurrence: Occurrence,
  topicId: TopicId,
): Prompt | undefined {
  return prompts.find(
    ({ topicIds }) =>
      topicIds.includes(topicId) &&
      topicIds.includes(occurrence.finding.topicId) &&
      (occurrence.condition === 'pair' || isOnlyLetterOfKind(occurrence, topicIds)),
  );
}
