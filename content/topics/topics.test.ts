import { describe, expect, it } from 'vitest';
import { matchesAnswer } from '../../domain/questions/matching/matchesAnswer';
import { coreQuranText, loadFullQuranText } from '../../domain/quran/quranText';
import { splitWords } from '../../domain/quran/words';
import { findWordRules } from '../../domain/tajweed/ruleFinder';
import { TOPIC_IDS } from '../../domain/tajweed/syllabus';
import { normalizeSpelling, removeHarakat } from '../../domain/text/normalize';
import { topicSchema } from '../schemas';
import { getTopicOrFamilyName, TOPICS } from './index';

const TOPIC_IDS_WITHOUT_FINDER = ['makharij', 'sifat'];
/** The rule text of these topics says whether to stop on an example or continue. */
const TOPIC_IDS_WITH_STATED_READING = ['ra-either', 'saktah'];
const MAX_SUMMARY_LENGTH = 90;

const fullQuranText = await loadFullQuranText();

function getWordCount(ref) {
  return splitWords(coreQuranText.getAyahText(ref)).length;
}

/** How an example is read: from the start of its ayah to a stop at the end. */
function getExampleReadings(topicId, ref, wordIndex) {
  if (TOPIC_IDS_WITH_STATED_READING.includes(topicId)) return ['continue', 'stop'];
  if (wordIndex === getWordCount(ref) - 1) return ['stop'];
  return wordIndex === 0 ? ['start'] : ['continue'];
}

function hasRule(topicId, ref, wordIndex) {
  return getExampleReadings(topicId, ref, wordIndex)
    .flatMap((reading) => findWordRules(fullQuranText, ref, wordIndex, reading))
    .some((finding) => finding.topicId === topicId);
}

it('lists the topics of the syllabus in teaching order', () => {
  expect(TOPICS.map((topic) => topic.id)).toEqual(TOPIC_IDS);
});

it.each([
  ['iqlab', 'en', 'Iqlab'],
  ['madd', 'ar', 'المد'],
])('names %s in %s', (id, language, expected) => {
  expect(getTopicOrFamilyName(id, language)).toBe(expected);
});

describe.each(TOPICS)('topic $id', (topic) => {
  it('passes its schema unchanged', () => {
    expect(topicSchema.parse(topic)).toEqual(topic);
  });

  it('vowels its Arabic name without changing a letter', () => {
    expect(removeHarakat(topic.vowelledNameAr)).toBe(topic.nameAr);
  });

  it('has no Latin letters or ASCII digits in Arabic text', () => {
    expect(
      [topic.ruleTextAr, topic.summary.ar, topic.clue.ar, topic.commonMistake.ar].join(),
    ).not.toMatch(/[a-z0-9]/i);
  });

  it('has summaries that fit two lines', () => {
    expect(Math.max(topic.summary.en.length, topic.summary.ar.length)).toBeLessThanOrEqual(
      MAX_SUMMARY_LENGTH,
    );
  });

  it('keeps its name out of its clues', () => {
    const clues = normalizeSpelling(`${topic.clue.en} ${topic.clue.ar}`);
    expect(
      [topic.nameEn, topic.nameAr].filter((name) => clues.includes(normalizeSpelling(name))),
    ).toEqual([]);
  });

  it('is the only topic that its names match as typed answers', () => {
    const matchingTopics = TOPICS.filter(({ nameEn, nameAr }) =>
      [topic.nameEn, topic.vowelledNameAr].some((name) => matchesAnswer([nameEn, nameAr], name)),
    );
    expect(matchingTopics).toEqual([topic]);
  });

  it('has English and Arabic names that match each other', () => {
    expect(matchesAnswer([topic.nameEn], topic.vowelledNameAr)).toBe(true);
  });

  it('highlights only words that its ayat have', () => {
    expect(
      topic.examples.filter(({ ref, words }) => Math.max(...words) >= getWordCount(ref)),
    ).toEqual([]);
  });
});

it.each(TOPICS.filter(({ id }) => !TOPIC_IDS_WITHOUT_FINDER.includes(id)))(
  'the rule finder confirms every example of $id',
  ({ id, examples }) => {
    // The second word of a cross-word rule is highlighted too, but the rule starts in the first.
    const unconfirmedExamples = examples.filter(({ ref, words }) =>
      words.some((wordIndex) => !words.includes(wordIndex - 1) && !hasRule(id, ref, wordIndex)),
    );
    expect(unconfirmedExamples).toEqual([]);
  },
);
