import { getTopicOrFamilyName } from '../../../content/topics';
import type { Language, Localized } from '../../language';
import { explainFinding, getCauseTerm } from '../../tajweed/explanations';
import { fillTemplate } from '../../tajweed/explanations/template';
import type { TopicId } from '../../tajweed/syllabus';
import type { Condition, Occurrence } from './occurrence';

const INSTRUCTIONS: Record<Condition, Localized> = {
  always: { en: 'Look at the highlighted word.', ar: 'تأمّل الكلمة الملوّنة.' },
  pair: { en: 'Join the two highlighted words.', ar: 'صِل الكلمتين الملوّنتين.' },
  stop: { en: 'Stop on the highlighted word.', ar: 'قف على الكلمة الملوّنة.' },
  continue: {
    en: 'Read the highlighted word without stopping on it.',
    ar: 'صِل الكلمة الملوّنة بما بعدها.',
  },
  start: { en: 'Start reading at the highlighted word.', ar: 'ابدأ بالكلمة الملوّنة.' },
  'join-previous': {
    en: 'Join the highlighted word to the one before.',
    ar: 'صِل الكلمة الملوّنة بما قبلها.',
  },
};

const IN_WORD: Localized = { en: 'in it', ar: 'فيها' };
const BETWEEN_WORDS: Localized = { en: 'where they meet', ar: 'عند التقائهما' };
const END_OF_FIRST_WORD: Localized = {
  en: 'at the end of the first word',
  ar: 'في آخر الكلمة الأولى',
};

export function buildLocalized<Value>(getValue: (language: Language) => Value): Localized<Value> {
  return { en: getValue('en'), ar: getValue('ar') };
}

export function getTopicName(topicId: TopicId): Localized {
  return buildLocalized((language) => getTopicOrFamilyName(topicId, language));
}

/** For names that do not fit a sentence about one letter, such as an Arabic dual or plural. */
const NAMES_IN_SENTENCE: Partial<Record<TopicId, Partial<Localized>>> = {
  ghunnah: { ar: 'النون أو الميم المشددة' },
  'heavy-letters': { ar: 'أحد حروف الاستعلاء' },
  'ra-either': { en: 'a ra read both ways (jawaz al-wajhayn)' },
};

function getTopicNameInSentence(topicId: TopicId): Localized {
  return { ...getTopicName(topicId), ...NAMES_IN_SENTENCE[topicId] };
}

/**
 * Fills `{topic}` with the name of `topicId`, `{ruleLocation}` and `{letterLocation}` with where to
 * look, and every other placeholder as an explanation does.
 */
export function fillPrompt(
  template: Localized,
  { finding, condition }: Occurrence,
  topicId: TopicId = finding.topicId,
): Localized {
  const terms: Record<string, Localized> = {
    topic: getTopicNameInSentence(topicId),
    ruleLocation: condition === 'pair' ? BETWEEN_WORDS : IN_WORD,
    letterLocation: condition === 'pair' ? END_OF_FIRST_WORD : IN_WORD,
  };
  return buildLocalized((language) =>
    fillTemplate(
      template[language],
      (name) => terms[name]?.[language] ?? getCauseTerm(name, finding.cause, language),
    ),
  );
}

/** Joining drops hamzat al-wasl, so a prompt that asks whether a word has one names no reading. */
function getInstruction(template: Localized, { finding, condition }: Occurrence): Localized {
  const isAboutPresence = template.en.includes('{ruleLocation}');
  return INSTRUCTIONS[isAboutPresence && finding.topicId === 'hamzat-wasl' ? 'always' : condition];
}

/** A prompt about highlighted words: how to read them, then the filled `template`. */
export function writePrompt(
  template: Localized,
  occurrence: Occurrence,
  topicId?: TopicId,
): Localized {
  const question = fillPrompt(template, occurrence, topicId);
  const instruction = getInstruction(template, occurrence);
  return buildLocalized((language) => `${instruction[language]} ${question[language]}`);
}

/** Names the rule, and the rule that it is not if `deniedTopicId` is given, then gives the cause. */
export function writeExplanation({ finding }: Occurrence, deniedTopicId?: TopicId): Localized {
  const cause = buildLocalized((language) => explainFinding(finding, language));
  if (finding.topicId === 'waqf-signs') return cause;
  const name = getTopicNameInSentence(finding.topicId);
  const deniedName = deniedTopicId && getTopicNameInSentence(deniedTopicId);
  return {
    en: `This is an example of ${name.en}${deniedName ? `, not ${deniedName.en}` : ''}. ${cause.en}`,
    ar: `هذا مثال على ${name.ar}${deniedName ? `، لا على ${deniedName.ar}` : ''}. ${cause.ar}`,
  };
}
