import { isAyahRef } from '../../quran/ayahRef';
import { isTopicId, type TopicId } from '../../tajweed/syllabus';

export interface GeneratedQuestionKey {
  /** The topic that the question tests. */
  topicId: TopicId;
  formId: string;
  ref: string;
  wordIndex: number;
  /** The rule in the word. It differs from `topicId` only in a counter-example. */
  foundTopicId: TopicId;
}

const ID_PATTERN = /^([a-z-]+)_([a-z-]+)_(\d+)_(\d+)_(\d+)(?:_([a-z-]+))?$/;

/** `<topic>_<form>_<surah>_<ayah>_<word>[_<found topic>]`. Stored in user data: never change it. */
export function formatQuestionId(key: GeneratedQuestionKey): string {
  const { topicId, formId, ref, wordIndex, foundTopicId } = key;
  const suffix = foundTopicId === topicId ? '' : `_${foundTopicId}`;
  return `${topicId}_${formId}_${ref.replace(':', '_')}_${wordIndex}${suffix}`;
}

/** Returns `undefined` for the id of a written question, and for a malformed id. */
export function parseQuestionId(id: string): GeneratedQuestionKey | undefined {
  const [, topicId, formId, surah, ayah, wordIndex, foundTopicId = topicId] =
    ID_PATTERN.exec(id) ?? [];
  const ref = `${surah}:${ayah}`;
  if (!formId || !isTopicId(topicId) || !isTopicId(foundTopicId) || !isAyahRef(ref))
    return undefined;
  return { topicId, formId, ref, wordIndex: Number(wordIndex), foundTopicId };
}

/** The ayat needed to rebuild the questions with `ids`. Pass them to `loadQuranTextFor`. */
export function listQuestionRefs(ids: readonly string[]): string[] {
  return ids.flatMap((id) => parseQuestionId(id)?.ref ?? []);
}
