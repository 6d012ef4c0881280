import { parseAnswer } from '../matching/parseAnswer';
import { tokenizeWords } from '../matching/tokenize';
import { findOptionByText } from './choiceKey';
import type { RawQuestion, SkippedLine } from './parseResult';
import { collapseWhitespace, foldText } from './textCleanup';
import { parseTrueFalseStatement } from './trueFalseSyntax';

/** Text after the end of a prompt. It can be a key, but also a subject, a hint, points or an ayah. */
const TRAILING_TEXT =
  /[?؟.:_…] ?(?:\[[^[\]]{1,200}\]|\([^()]{1,200}\))\.?$|[?؟._…] ?[-–—=→←][^?؟]{1,200}$/;
const KEY_CANDIDATE = /(?<=[?؟]) ?(?:\[([^[\]?؟]{1,60})\]|(?:[-=]{1,2}>|[→←])([^?؟.]{1,60}))\.?$/;

/**
 * Each matches a whole prompt, as `foldText` returns it, that asks for a rule. None has room to
 * refer to a second rule, so a rule's name after it cannot be the question's subject.
 */
const RULE_QUESTIONS = [
  /^(?:which|what) (?:tajweed )?rule(?: applies| is)?(?: (?:in|to) [^a-z]+| before (?:a throat letter|(?:the letter )?\S{1,3}))? ?\?$/,
  /^ما (?:هو )?حكم (?:(?:النون|الميم) الساكنة|التنوين) (?:قبل (?:حرف )?\S+|في [({﴿«][^)}﴾»]+[)}﴾»]) ?؟$/,
];
const RULE_MEANING = /^terms:(?:izhar|idgham|ikhfa|iqlab|qalqalah|madd-)[a-z-]*$/;

export function hasTrailingText(prompt: string): boolean {
  const text = collapseWhitespace(prompt);
  return TRAILING_TEXT.test(text) && !parseTrueFalseStatement(text);
}

function isRuleQuestion(prompt: string): boolean {
  const foldedPrompt = foldText(prompt);
  return RULE_QUESTIONS.some((pattern) => pattern.test(foldedPrompt));
}

function isRuleName(text: string): boolean {
  const { meanings, classifier, words } = parseAnswer(text);
  // `meanings` ignores the words that make a topic of a name, as in "Types of idgham".
  const hasOnlyTerms = tokenizeWords(words).every(({ kind }) => kind === 'term');
  return hasOnlyTerms && !classifier && RULE_MEANING.test(meanings[0] ?? '');
}

function splitTrailingKey(question: RawQuestion): Pick<RawQuestion, 'prompt' | 'keyTexts'> | null {
  const wholePrompt = collapseWhitespace(question.prompt);
  const match = KEY_CANDIDATE.exec(wholePrompt);
  if (!match) return null;
  const prompt = wholePrompt.slice(0, match.index);
  const keyText = (match[1] ?? match[2] ?? '').trim();
  if (!isRuleQuestion(prompt) || !isRuleName(keyText)) return null;
  if (question.options.length > 0 && findOptionByText(keyText, question.options) < 0) return null;
  return { prompt, keyTexts: [keyText] };
}

function lacksKey({ keyTexts, options }: RawQuestion): boolean {
  return keyTexts.length === 0 && !options.some(({ isMarked }) => isMarked);
}

/**
 * Moves the key of `Which rule applies before ba? [Iqlab]` from the prompt to `keyTexts`. Returns
 * the questions that end in any other text, which stays in the prompt.
 */
export function readTrailingKeys(questions: RawQuestion[]): SkippedLine[] {
  const skipped: SkippedLine[] = [];
  for (const question of questions.filter(lacksKey)) {
    const keyedFields = splitTrailingKey(question);
    if (keyedFields) {
      Object.assign(question, keyedFields);
    } else if (hasTrailingText(question.prompt)) {
      skipped.push({ line: question.line, reason: 'key_unlabelled' });
    }
  }
  return skipped;
}
