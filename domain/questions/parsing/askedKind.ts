import { MADD_TERMS } from '../../../content/glossary/maddTerms';
import { RULE_TERMS } from '../../../content/glossary/ruleTerms';
import { parseAnswer } from '../matching/parseAnswer';
import { foldText } from './textCleanup';

interface AskedKind {
  /** Matched against the output of `foldText`. */
  promptPattern: RegExp;
  /** Takes the output of `getMeaning`. */
  isAnswer: (meaning: string) => boolean;
}

/** "Madd" alone is more likely the question's topic than its answer. */
const RULE_MEANINGS = new Set(
  [...Object.keys(RULE_TERMS), ...Object.keys(MADD_TERMS), 'qalqalah', 'saktah']
    .filter((termId) => termId !== 'madd')
    .map((termId) => `terms:${termId}`),
);

const ASKED_KINDS: readonly AskedKind[] = [
  {
    promptPattern: /\bhow (?:many|long)\b|(?:^| )(?:كم|ما (?:هو )?(?:مقدار|عدد)) /,
    isAnswer: (meaning) => /^numbers:\d+$/.test(meaning),
  },
  {
    promptPattern: /\b(?:which|what|name the) letter\b|(?:^| )(?:ما (?:هو )?الحرف|اي حرف)[ ؟]/,
    isAnswer: (meaning) => /^letters:.$/.test(meaning),
  },
  {
    promptPattern:
      /\b(?:which|what|what is the|name the) (?:tajweed )?(?:rule|ruling|type|kind|madd)\b|(?:^| )(?:ما|ما هو|اذكر) (?:ال)?(?:حكم|نوع)[ ؟]/,
    isAnswer: (meaning) => RULE_MEANINGS.has(meaning),
  },
  {
    promptPattern: /^(?:is|are|does|do|can|هل) /,
    isAnswer: (meaning) => meaning === 'terms:yes' || meaning === 'terms:no',
  },
];

/** As in "Which letter shares a makhraj with this one?", whose subject comes after it. */
const FORWARD_REFERENCE = / (?:this|following|هذا|هذه|يلي|التالية?|الاتية?)(?: \S+)? ?[?؟.:]$/;

function findAskedKind(prompt: string): AskedKind | undefined {
  const foldedPrompt = foldText(prompt);
  return ASKED_KINDS.find(({ promptPattern }) => promptPattern.test(foldedPrompt));
}

function getMeaning(text: string): string {
  return parseAnswer(text).meanings[0] ?? '';
}

/** Whether `text` is a rule that `prompt` itself names, or that is not what `prompt` asks for. */
export function isTopicOfPrompt(prompt: string, text: string): boolean {
  const meaning = getMeaning(text);
  if (!RULE_MEANINGS.has(meaning)) return false;
  const isNamed = foldText(prompt).includes(foldText(text).replace(/^ال/, ''));
  return isNamed || findAskedKind(prompt)?.isAnswer(meaning) === false;
}

/** Whether `text` is one number, letter, rule, or yes or no, and `prompt` asks for that kind. */
export function isAnswerOfAskedKind(prompt: string, text: string): boolean {
  const askedKind = findAskedKind(prompt);
  if (!askedKind || FORWARD_REFERENCE.test(foldText(prompt))) return false;
  return askedKind.isAnswer(getMeaning(text)) && !isTopicOfPrompt(prompt, text);
}
