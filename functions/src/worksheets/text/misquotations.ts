import type { ExtractedQuestion } from '../../../../domain/questions/question';
import { UNREAD_MARK } from '../../../../domain/questions/unreadText';
import { hasLetters } from '../../../../domain/text/direction';
import { groupConsecutive } from '../../core/arrays';
import { removeArabicMarks } from '../../quran/plainSpelling';
import { findQuotations } from '../../quran/quranIndex';
import { isVocabularyWord, type Lexicon } from './lexicon';
import { markQuotedTokens, type ScannedPage } from './quotedWords';

/** The text between the marks that end one quotation, or one ayah, and start another. */
const PHRASE = /[^(){}«»﴿﴾",،/*-]+/g;
const FIRST_TO_LAST_LETTER = /\p{L}(?:.*\p{L})?\p{M}*/u;

function listSpellings(phrase: string): string[] {
  // The mushaf joins the vocative ya to the next word.
  const plainPhrase = removeArabicMarks(phrase)
    .replace(/ٱ/g, 'ا')
    .replace(/(?<=(?:^| )و?يا) /g, '');
  return plainPhrase.match(/\p{L}+/gu) ?? [];
}

/** Whether `phrase` has only words of Tajweed lessons, or is in the Qur'an letter for letter. */
function isVerifiedPhrase(phrase: string, lexicon: Lexicon): boolean {
  if (hasLetters(phrase, 'ltr')) return false;
  const spellings = listSpellings(phrase);
  return (
    spellings.every((word) => word.length === 1 || isVocabularyWord(lexicon, word)) ||
    findQuotations(lexicon.quran, spellings).length > 0
  );
}

function flagTextMisquotations(text: string, page: ScannedPage): string {
  const tokens = text.split(' ');
  const isQuoted = markQuotedTokens(tokens, page);
  const flagPhrase = (phrase: string): string =>
    isVerifiedPhrase(phrase, page.lexicon)
      ? phrase
      : phrase.replace(FIRST_TO_LAST_LETTER, (words) => `${words} ${UNREAD_MARK}`);
  return groupConsecutive(tokens, (_, index) => isQuoted[index])
    .map(({ key: isQuotation, items }) =>
      isQuotation ? items.join(' ').replace(PHRASE, flagPhrase) : items.join(' '),
    )
    .join(' ');
}

/**
 * Adds `UNREAD_MARK` after each Arabic quotation that cannot be verified. It is not corrected,
 * because the nearest Qur'anic phrase is too often not the one on the paper.
 */
export function flagMisquotations(
  question: ExtractedQuestion,
  page: ScannedPage,
): ExtractedQuestion {
  const options = question.options.map((text) => flagTextMisquotations(text, page));
  return {
    ...question,
    prompt: flagTextMisquotations(question.prompt, page),
    options,
    answerKeys: question.answerKeys.map((key) => options[question.options.indexOf(key)] ?? key),
  };
}
