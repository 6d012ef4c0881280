import type { Localized } from '../../../language';
import { createSeededRandom, shuffleItems } from '../../../random';
import { getSkeleton } from '../../../tajweed/letter';
import type { AyahWord } from '../../../tajweed/recitation';
import type { TopicId } from '../../../tajweed/syllabus';
import { isRuleAbsent } from '../absence';
import { haveOverlappingNames, listNeighbours, listTopicsMistakenFor } from '../neighbours';
import type { Condition, Occurrence } from '../occurrence';
import {
  fillPrompt,
  getTopicName,
  buildLocalized,
  writeExplanation,
  writePrompt,
} from '../wording';
import {
  buildMultipleChoice,
  MAX_DISTRACTOR_COUNT,
  MIN_DISTRACTOR_COUNT,
  quoteOccurrence,
  rateRecognition,
  type QuestionForm,
} from './questionForm';
import { ALLAH_LAM_TOPIC_IDS } from './topicGroups';

export const NAME_PROMPT: Localized = {
  en: 'Which of these do you find {ruleLocation}?',
  ar: 'أيًّا مما يلي تجد {ruleLocation}؟',
};

export const CLAIM_PROMPT: Localized = {
  en: 'There is an example of {topic} {ruleLocation}.',
  ar: 'يوجد {ruleLocation} مثال على {topic}.',
};

const WORD_PROMPT: Localized = {
  en: 'Which of these words has an example of {topic}?',
  ar: 'أيّ هذه الكلمات فيها مثال على {topic}؟',
};

/** An option can be the last word of the ayah, so the prompt names no next word in it. */
const JOINED_WORD_PROMPT: Localized = {
  en: 'Which of these words has {topic} when you read on from it without stopping?',
  ar: 'أيّ هذه الكلمات فيها مثال على {topic} عند وصلها بما بعدها في التلاوة؟',
};

const WORD_PROMPT_BY_CONDITION: Partial<Record<Condition, Localized>> = {
  pair: JOINED_WORD_PROMPT,
  continue: JOINED_WORD_PROMPT,
  stop: {
    en: 'Which of these words has {topic} when you stop on it?',
    ar: 'أيّ هذه الكلمات فيها مثال على {topic} عند الوقف عليها؟',
  },
};

function hasNeighbours(topicId: TopicId): boolean {
  return listNeighbours(topicId).length > 0;
}

/** Neighbouring rules that are absent from the occurrence. The order depends on nothing else. */
function listWrongTopics({ analysis, word, words, finding }: Occurrence): TopicId[] {
  const random = createSeededRandom(`${finding.topicId} ${analysis.ref} ${word.index}`);
  const wrongTopicIds: TopicId[] = [];
  for (const topicId of shuffleItems(listNeighbours(finding.topicId), random)) {
    if (wrongTopicIds.some((other) => haveOverlappingNames(other, topicId))) continue;
    if (words.every((spanned) => isRuleAbsent(analysis, spanned, topicId)))
      wrongTopicIds.push(topicId);
  }
  return wrongTopicIds.slice(0, MAX_DISTRACTOR_COUNT);
}

/** Which of these rules is in the highlighted words? */
export const nameForm: QuestionForm = {
  id: 'name',
  listCounterTopics: listTopicsMistakenFor,
  getDifficulty: (topicId) =>
    hasNeighbours(topicId) ? rateRecognition(topicId, 'medium') : undefined,
  buildBody(occurrence, topicId) {
    const ownTopicId = occurrence.finding.topicId;
    const wrongTopicIds = listWrongTopics(occurrence);
    if (topicId !== ownTopicId && !wrongTopicIds.includes(topicId)) return undefined;
    return buildMultipleChoice(
      {
        prompt: writePrompt(NAME_PROMPT, occurrence),
        ayah: quoteOccurrence(occurrence),
        explanation: writeExplanation(occurrence),
        answer: getTopicName(ownTopicId),
      },
      wrongTopicIds.map(getTopicName),
      Math.min(MIN_DISTRACTOR_COUNT, listNeighbours(ownTopicId).length),
    );
  },
};

/** True or false. An occurrence yields one true claim and at most one false claim. */
export const claimForm: QuestionForm = {
  id: 'claim',
  listCounterTopics: listTopicsMistakenFor,
  getDifficulty: (topicId) => (hasNeighbours(topicId) ? 'easy' : undefined),
  buildBody(occurrence, topicId) {
    const isTrue = topicId === occurrence.finding.topicId;
    if (!isTrue && listWrongTopics(occurrence)[0] !== topicId) return undefined;
    return {
      type: 'truefalse',
      prompt: writePrompt(CLAIM_PROMPT, occurrence, topicId),
      ayah: quoteOccurrence(occurrence),
      explanation: writeExplanation(occurrence, isTrue ? undefined : topicId),
      isTrue,
    };
  },
};

/** An option must identify one word of the ayah, even to a reader who overlooks a mark. */
function isDistinctInAyah(word: AyahWord, ayahWords: readonly AyahWord[]): boolean {
  const skeleton = getSkeleton(word.letters);
  return ayahWords.every((other) => other === word || getSkeleton(other.letters) !== skeleton);
}

/** Which of these words has the rule? The ayah is quoted with no highlight. */
export const wordForm: QuestionForm = {
  id: 'word',
  listCounterTopics: () => [],
  getDifficulty: (topicId) =>
    hasNeighbours(topicId) && !ALLAH_LAM_TOPIC_IDS.includes(topicId) ? 'easy' : undefined,
  buildBody(occurrence, topicId, random) {
    const { analysis, word, condition } = occurrence;
    if (!isDistinctInAyah(word, analysis.words)) return undefined;
    const wrongWords = analysis.words.filter(
      (other) => isRuleAbsent(analysis, other, topicId) && isDistinctInAyah(other, analysis.words),
    );
    return buildMultipleChoice(
      {
        prompt: fillPrompt(WORD_PROMPT_BY_CONDITION[condition] ?? WORD_PROMPT, occurrence),
        ayah: { ref: analysis.ref, words: [] },
        explanation: writeExplanation(occurrence),
        answer: buildLocalized(() => word.text),
      },
      shuffleItems(wrongWords, random).map(({ text }) => buildLocalized(() => text)),
    );
  },
};
