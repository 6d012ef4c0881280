import { LANGUAGES, type Language } from '../../../../domain/language';
import { getWidth } from '../image/box';
import { rotatePage, type Page } from '../layout/page';
import { findMaxBy, sumBy } from '../../core/arrays';
import { isKnownWord, type Lexicon } from '../text/lexicon';
import { getMeanConfidence, readComponents } from './readComponents';

/** An upright page with its main language: what every recognition step needs. */
export interface ReadingContext {
  page: Page;
  language: Language;
  lexicon: Lexicon;
}

type ScoredContext = ReadingContext & { score: number };

const SAMPLE_RUN_COUNT = 4;
/** In glyph heights. */
const SAMPLE_WIDTH = 18;
const DECISIVE_SCORE = 0.65;
const MIN_READABLE_SCORE = 0.35;

/** The mean of OCR confidence and the share of known words in a sample of the text, from 0 to 1. */
async function scoreContext(context: ReadingContext): Promise<ScoredContext> {
  const { page, language, lexicon } = context;
  const samples = [...page.runs]
    .sort((a, b) => getWidth(b) - getWidth(a))
    .slice(0, SAMPLE_RUN_COUNT)
    .map((run) =>
      run.components.filter(({ left }) => left < run.left + SAMPLE_WIDTH * page.glyphHeight),
    );
  const readings = await Promise.all(
    samples.map((sample) => readComponents(page, sample, language)),
  );
  const words = readings.flat();
  const knownWords = words.filter(({ text }) => text.length > 2 && isKnownWord(lexicon, text));
  const knownShare =
    sumBy(knownWords, ({ text }) => text.length) /
    Math.max(
      1,
      sumBy(words, ({ text }) => text.length),
    );
  return { ...context, score: (getMeanConfidence(words) / 100 + knownShare) / 2 };
}

function scoreLanguages(page: Page, lexicon: Lexicon): Promise<ScoredContext[]> {
  return Promise.all(LANGUAGES.map((language) => scoreContext({ page, language, lexicon })));
}

/** Determines which way up `page` is and its main language. `null` if it is unreadable. */
export async function orientPage(page: Page, lexicon: Lexicon): Promise<ReadingContext | null> {
  const candidates = await scoreLanguages(page, lexicon);
  if (candidates.every(({ score }) => score < DECISIVE_SCORE)) {
    candidates.push(...(await scoreLanguages(rotatePage(page), lexicon)));
  }
  const best = findMaxBy(candidates, ({ score }) => score);
  return best && best.score >= MIN_READABLE_SCORE ? best : null;
}
