import {
  ARTICLE_WITHOUT_ALIF,
  isListedWord,
  SINGLE_LAM_NOUN_PATTERN,
  VERBS_RESEMBLING_ARTICLE,
} from '../exceptions';
import type { Cause } from '../finding';
import { getSkeleton, HAMZAT_WASL, type Letter } from '../letter';
import { MOON_LETTERS } from '../letterSets';
import type { LetterContext } from '../recitation';
import { createPairCause } from './pairCause';

/** The article loses its hamzat al-wasl after the prefix lam and after the question hamzah. */
const ELIDING_PREFIX_PATTERN = /^([وف]?ل|ءا)$/;

function isInArticlePosition({ word, letters, index, previous }: LetterContext): boolean {
  if (!previous) return isListedWord(ARTICLE_WITHOUT_ALIF, word);
  if (previous.char === HAMZAT_WASL) return !isListedWord(VERBS_RESEMBLING_ARTICLE, word);
  return ELIDING_PREFIX_PATTERN.test(getSkeleton(letters.slice(0, index)));
}

/** The inseparable lam of the name Allah and of the relative pronouns counts as neither kind. */
export function matchArticleLam(context: LetterContext): Cause | undefined {
  const { word, letter, next, isLast } = context;
  if (letter.char !== 'ل' || isLast || !next || word.allahLamIndex >= 0) return undefined;
  if (!isInArticlePosition(context)) return undefined;
  if (letter.hasShaddah && SINGLE_LAM_NOUN_PATTERN.test(getSkeleton(word.letters))) {
    return { kind: 'article-merged', letter: 'ل', nextLetter: 'ل' };
  }
  if (letter.vowel) return undefined;
  if (MOON_LETTERS.includes(next.char)) return createPairCause('article-clear', context);
  return next.hasShaddah ? createPairCause('article-merged', context) : undefined;
}

function findLastVowelled(letters: readonly Letter[]): Letter | undefined {
  return letters.filter((letter) => letter.vowel).pop();
}

/** The lam of the name Allah follows the last vowel sounded before it. */
export function matchAllahLam({ word, joined, letters, index }: LetterContext): Cause | undefined {
  if (index !== word.allahLamIndex) return undefined;
  const prefix = findLastVowelled(letters.slice(0, index));
  const trigger = prefix ?? findLastVowelled(joined.previous?.letters ?? []);
  if (!trigger?.vowel) return { kind: 'allah-at-start', letter: 'ل', vowel: 'fathah' };

  const cause = { letter: 'ل', triggerOffset: prefix ? 0 : -1 } as const;
  // Joining 3:1 onward gives the last letter of "meem" a fathah.
  const vowel = !prefix && joined.previous?.isOpeningLetters ? 'fathah' : trigger.vowel;
  if (trigger.hasTanween) return { ...cause, kind: 'allah-after-tanween', vowel: 'kasrah' };
  if (vowel === 'kasrah') return { ...cause, kind: 'allah-after-kasrah', vowel };
  return { ...cause, kind: 'allah-after-open-vowel', vowel };
}
