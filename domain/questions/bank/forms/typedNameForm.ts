import { buildLocalized, writeExplanation, writePrompt } from '../wording';
import { listAcceptedNames } from './acceptedNames';
import {
  findUnambiguousPrompt,
  findPromptForTopic,
  listConfusableInGroup,
  type LetterPrompt,
} from './letterPrompt';
import { quoteOccurrence, rateRecognition, type QuestionForm } from './questionForm';
import {
  ARTICLE_TOPIC_IDS,
  MADD_TOPIC_IDS,
  MEEM_TOPIC_IDS,
  MERGER_TOPIC_IDS,
  NOON_TOPIC_IDS,
} from './topicGroups';

const PROMPTS: readonly LetterPrompt[] = [
  {
    topicIds: NOON_TOPIC_IDS,
    prompt: {
      en: 'Type the full name of the rule for the {noon} {letterLocation}.',
      ar: 'اكتب الاسم الكامل لحكم {noon} {letterLocation}.',
    },
  },
  {
    topicIds: MEEM_TOPIC_IDS,
    prompt: {
      en: 'Type the full name of the rule for the meem sakinah {letterLocation}.',
      ar: 'اكتب الاسم الكامل لحكم الميم الساكنة {letterLocation}.',
    },
  },
  {
    topicIds: ARTICLE_TOPIC_IDS,
    prompt: { en: 'Which kind of lam does its “al” have?', ar: 'ما نوع لام التعريف فيها؟' },
  },
  {
    topicIds: MADD_TOPIC_IDS,
    prompt: {
      en: 'Type the exact name of the madd {letterLocation}.',
      ar: 'اكتب نوع المد {letterLocation} بالتحديد.',
    },
  },
  {
    topicIds: MERGER_TOPIC_IDS,
    prompt: {
      en: 'The {letter} {letterLocation} merges. Name this idgham by how its two letters are related.',
      ar: 'ما نوع إدغام {letter} {letterLocation} بحسب العلاقة بين الحرفين؟',
    },
  },
];

/** Name the rule from memory, with no options to choose from. */
export const typedNameForm: QuestionForm = {
  id: 'typed-name',
  listCounterTopics: (topicId) => listConfusableInGroup(PROMPTS, topicId),
  getDifficulty: (topicId) =>
    findPromptForTopic(PROMPTS, topicId) ? rateRecognition(topicId, 'hard') : undefined,
  buildBody(occurrence, topicId) {
    const letterPrompt = findUnambiguousPrompt(PROMPTS, occurrence, topicId);
    if (!letterPrompt) return undefined;
    const acceptedNames = listAcceptedNames(occurrence.finding);
    return {
      type: 'short',
      prompt: writePrompt(letterPrompt.prompt, occurrence),
      ayah: quoteOccurrence(occurrence),
      explanation: writeExplanation(occurrence),
      answerKeys: buildLocalized((language) => acceptedNames.map((name) => name[language])),
    };
  },
};
