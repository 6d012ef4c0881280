import type { Localized } from '../../../language';
import { shuffleItems } from '../../../random';
import type { TopicId } from '../../../tajweed/syllabus';
import type { AyahQuote } from '../../question';
import { getWordReadings } from '../ayahAnalysis';
import type { Occurrence } from '../occurrence';
import { buildLocalized, writeExplanation, writePrompt } from '../wording';
import { findUnambiguousPrompt, findPromptForTopic, type LetterPrompt } from './letterPrompt';
import { buildMultipleChoice, quoteOccurrence, type QuestionForm } from './questionForm';
import { ARTICLE_TOPIC_IDS, MEEM_TOPIC_IDS, NOON_TOPIC_IDS } from './topicGroups';

interface KeyedLetterPrompt extends LetterPrompt {
  /** The field of the cause that holds the key. */
  keyField: 'letter' | 'nextLetter';
}

interface LetterQuestion {
  key: string;
  fields: { prompt: Localized; ayah: AyahQuote; explanation: Localized };
}

const PROMPTS: readonly KeyedLetterPrompt[] = [
  {
    topicIds: NOON_TOPIC_IDS,
    keyField: 'nextLetter',
    prompt: {
      en: 'The {noon} {letterLocation} has {topic}. Which letter causes it?',
      ar: 'حكم {noon} {letterLocation} هو {topic}، فما الحرف الذي سبّبه؟',
    },
  },
  {
    topicIds: MEEM_TOPIC_IDS,
    keyField: 'nextLetter',
    prompt: {
      en: 'The meem sakinah {letterLocation} has {topic}. Which letter causes it?',
      ar: 'حكم الميم الساكنة {letterLocation} هو {topic}، فما الحرف الذي سبّبه؟',
    },
  },
  {
    topicIds: ARTICLE_TOPIC_IDS,
    keyField: 'nextLetter',
    prompt: {
      en: 'Its “al” has a {topic}. Which letter causes that?',
      ar: 'ما الحرف الذي جاء بعد {topic} فيها؟',
    },
  },
  {
    topicIds: ['qalqalah'],
    keyField: 'letter',
    prompt: { en: 'Which of its letters is read with {topic}?', ar: 'ما الحرف الذي يُقلقل فيها؟' },
  },
  {
    topicIds: ['heavy-letters'],
    keyField: 'letter',
    prompt: { en: 'Which of its letters is always heavy?', ar: 'ما حرف الاستعلاء فيها؟' },
  },
  {
    topicIds: ['ghunnah'],
    keyField: 'letter',
    prompt: {
      en: 'Which doubled letter in it is held with {topic}?',
      ar: 'ما الحرف المشدد الذي يُغنّ فيها؟',
    },
  },
];

/** Shapes that stand for more than one sound, or for none. */
const UNCLEAR_OPTION_LETTERS = 'اٱةء';
/** On a Latin keyboard these have the same name as another letter. */
const UNTYPABLE_LETTERS = 'حطظ';
const HAMZAH_KEYS = ['ء', 'أ', 'إ'];

function buildLetterQuestion(occurrence: Occurrence, topicId: TopicId): LetterQuestion | undefined {
  const letterPrompt = findUnambiguousPrompt(PROMPTS, occurrence, topicId);
  const key = letterPrompt && occurrence.finding.cause[letterPrompt.keyField];
  // The article and a following lam are often written as one letter.
  if (!key || (topicId === 'lam-shamsiyyah' && key === 'ل')) return undefined;
  const prompt = writePrompt(letterPrompt.prompt, occurrence);
  return {
    key,
    fields: {
      prompt,
      ayah: quoteOccurrence(occurrence),
      explanation: writeExplanation(occurrence),
    },
  };
}

/** The highlighted letters that take no part in this rule, in any reading. */
function listUninvolvedLetters({ analysis, words, finding }: Occurrence): string[] {
  const involvedLetters = words
    .flatMap((word) => getWordReadings(analysis, word).all)
    .filter(({ topicId }) => topicId === finding.topicId)
    .flatMap(({ cause }) => [cause.letter, cause.nextLetter]);
  const writtenLetters = words
    .flatMap((word) => word.letters)
    .filter(({ spelling }) => spelling === 'full')
    .map(({ char }) => char);
  return [...new Set(writtenLetters)].filter(
    (char) => !involvedLetters.includes(char) && !UNCLEAR_OPTION_LETTERS.includes(char),
  );
}

/** Which letter has, or causes, the rule? */
export const letterForm: QuestionForm = {
  id: 'letter',
  listCounterTopics: () => [],
  getDifficulty: (topicId) => (findPromptForTopic(PROMPTS, topicId) ? 'medium' : undefined),
  buildBody(occurrence, topicId, random) {
    const question = buildLetterQuestion(occurrence, topicId);
    if (!question) return undefined;
    return buildMultipleChoice(
      { ...question.fields, answer: buildLocalized(() => question.key) },
      shuffleItems(listUninvolvedLetters(occurrence), random).map((char) =>
        buildLocalized(() => char),
      ),
    );
  },
};

/** The same question with no options. */
export const typedLetterForm: QuestionForm = {
  id: 'typed-letter',
  listCounterTopics: () => [],
  getDifficulty: (topicId) => (findPromptForTopic(PROMPTS, topicId) ? 'hard' : undefined),
  buildBody(occurrence, topicId) {
    const question = buildLetterQuestion(occurrence, topicId);
    if (!question || UNTYPABLE_LETTERS.includes(question.key)) return undefined;
    const answerKeys = buildLocalized(() => (question.key === 'ء' ? HAMZAH_KEYS : [question.key]));
    return { type: 'short', ...question.fields, answerKeys };
  },
};
