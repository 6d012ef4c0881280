import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../../domain/language';
import { matchesAnswer } from '../../domain/questions/matching/matchesAnswer';
import { DIFFICULTIES } from '../../domain/questions/question';
import { coreQuranText } from '../../domain/quran/quranText';
import { splitWords } from '../../domain/quran/words';
import { TOPIC_IDS } from '../../domain/tajweed/syllabus';
import { writtenQuestionSchema } from '../schemas';
import { getTopicOrFamilyName } from '../topics';
import { WRITTEN_QUESTIONS } from './index';

const DEFAULT_MIN_QUESTION_COUNT = 8;
/** Topics for which the rule finder generates few questions or none. */
const MIN_QUESTION_COUNTS = {
  makharij: 20,
  sifat: 20,
  'ra-either': 14,
  saktah: 14,
  'madd-lazim-harfi': 14,
  'izhar-mutlaq': 14,
  'idgham-mutaqaribayn': 14,
  'waqf-signs': 14,
  'madd-leen': 12,
};

const multipleChoiceQuestions = WRITTEN_QUESTIONS.filter(({ type }) => type === 'mcq');
const statements = WRITTEN_QUESTIONS.filter(({ type }) => type === 'truefalse');
const shortAnswerQuestions = WRITTEN_QUESTIONS.filter(({ type }) => type === 'short');

function findIds(questions, predicate) {
  return questions.filter(predicate).map(({ id }) => id);
}

function getTexts({ prompt, explanation, answer, distractors, answerKeys }, language) {
  return [prompt, explanation, answer, distractors, answerKeys].flatMap(
    (field) => field?.[language] ?? [],
  );
}

describe.each(TOPIC_IDS)('the questions of %s', (topicId) => {
  const questions = WRITTEN_QUESTIONS.filter((question) => question.topicId === topicId);

  it('reach the minimum count', () => {
    expect(questions.length).toBeGreaterThanOrEqual(
      MIN_QUESTION_COUNTS[topicId] ?? DEFAULT_MIN_QUESTION_COUNT,
    );
  });

  it('cover every type', () => {
    expect(new Set(questions.map(({ type }) => type))).toEqual(
      new Set(['mcq', 'truefalse', 'short']),
    );
  });

  it('cover every difficulty', () => {
    expect(new Set(questions.map(({ difficulty }) => difficulty))).toEqual(new Set(DIFFICULTIES));
  });
});

describe('every written question', () => {
  it('passes its schema unchanged', () => {
    expect(WRITTEN_QUESTIONS.map((question) => writtenQuestionSchema.parse(question))).toEqual(
      WRITTEN_QUESTIONS,
    );
  });

  it('has a unique id', () => {
    expect(new Set(WRITTEN_QUESTIONS.map(({ id }) => id)).size).toBe(WRITTEN_QUESTIONS.length);
  });

  it('has an id that starts with its topic id', () => {
    expect(findIds(WRITTEN_QUESTIONS, ({ id, topicId }) => id.slice(0, -3) !== topicId)).toEqual(
      [],
    );
  });

  it('highlights only words that its ayah has', () => {
    expect(
      findIds(
        WRITTEN_QUESTIONS,
        ({ ayah }) =>
          ayah && Math.max(...ayah.words) >= splitWords(coreQuranText.getAyahText(ayah.ref)).length,
      ),
    ).toEqual([]);
  });

  it('quotes an ayah if its prompt refers to a highlight', () => {
    expect(
      findIds(WRITTEN_QUESTIONS, ({ ayah, prompt }) => !ayah && prompt.en.includes('highlighted')),
    ).toEqual([]);
  });

  it('has no Latin letters or ASCII digits in Arabic text', () => {
    expect(
      findIds(WRITTEN_QUESTIONS, (question) => /[a-z0-9]/i.test(getTexts(question, 'ar').join())),
    ).toEqual([]);
  });
});

it('about half of the statements are true', () => {
  expect(statements.filter(({ isTrue }) => isTrue).length / statements.length).toBeCloseTo(0.5, 1);
});

describe.each(LANGUAGES)('in language %s', (language) => {
  it('short answer keys accept the keys of both languages', () => {
    expect(
      findIds(shortAnswerQuestions, ({ answerKeys }) =>
        [...answerKeys.en, ...answerKeys.ar].some(
          (key) => !matchesAnswer(answerKeys[language], key),
        ),
      ),
    ).toEqual([]);
  });

  it('no distractor means the same as its answer', () => {
    expect(
      findIds(multipleChoiceQuestions, ({ answer, distractors }) =>
        matchesAnswer(distractors[language], answer[language]),
      ),
    ).toEqual([]);
  });

  it("no answer is the name of its question's topic", () => {
    expect(
      findIds(
        multipleChoiceQuestions,
        ({ answer, topicId }) => answer[language] === getTopicOrFamilyName(topicId, language),
      ),
    ).toEqual([]);
  });

  it.each([
    ['longest', Math.max],
    ['shortest', Math.min],
  ])('always choosing the %s option scores under 35%%', (_name, selectLength) => {
    const scores = multipleChoiceQuestions.map(({ answer, distractors }) => {
      const lengths = [answer[language], ...distractors[language]].map((option) => option.length);
      const selectedLength = selectLength(...lengths);
      return lengths[0] === selectedLength
        ? 1 / lengths.filter((length) => length === selectedLength).length
        : 0;
    });
    expect(scores.reduce((sum, score) => sum + score) / scores.length).toBeLessThan(0.35);
  });
});
