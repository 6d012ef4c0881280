import { describe, expect, it } from 'vitest';
import { MISLEADING_REFS, MISLEADING_WORD_PAIRS } from '../../../content/misleadingAyat';
import { WRITTEN_QUESTIONS } from '../../../content/questions';
import { isAyahRef } from '../../quran/ayahRef';
import { listAllRefs } from '../../quran/passage';
import { loadFullQuranText } from '../../quran/quranText';
import { getSkeleton } from '../../tajweed/letter';
import { parseAyah } from '../../tajweed/recitation';
import { FAMILY_IDS, TOPIC_IDS } from '../../tajweed/syllabus';
import { createQuestionBank, findActiveQuestion, findQuestion, listQuestions } from '.';
import storedIds from './storedIds.fixture.json';

const quranText = await loadFullQuranText();
const bank = createQuestionBank({ quranText });

// The fixture is append-only: removing an id from it means that users' saved work no longer opens.
describe('the ids that users have stored', () => {
  const writtenQuestionIds = Object.entries(storedIds.writtenQuestionCountByTopic).flatMap(
    ([topicId, count]) =>
      Array.from({ length: count }, (_, index) => `${topicId}-${`${index + 1}`.padStart(2, '0')}`),
  );

  it('are the ids of the families', () => {
    expect(new Set(FAMILY_IDS)).toEqual(new Set(storedIds.familyIds));
  });

  it('are the ids of the topics', () => {
    expect(new Set(TOPIC_IDS)).toEqual(new Set(Object.keys(storedIds.writtenQuestionCountByTopic)));
  });

  it('are the ids of the written questions', () => {
    expect(new Set(WRITTEN_QUESTIONS.map(({ id }) => id))).toEqual(new Set(writtenQuestionIds));
  });

  it('rebuild a generated question of every topic, form, cause and counter-example', () => {
    expect(storedIds.generatedQuestionIds.filter((id) => !findQuestion(bank, id, 'en'))).toEqual(
      [],
    );
  });
});

describe.each([
  ['a misleading ayah', 'idgham-no-ghunnah_name_107_4_0', 107],
  ['a misleading pair of words', 'madd-munfasil_name_20_8_1', 20],
])('a generated question on %s', (_name, id, surahNumber) => {
  it('opens from its id', () => {
    expect(findQuestion(bank, id, 'en').id).toBe(id);
  });

  it('is not asked again', () => {
    expect(findActiveQuestion(bank, id, 'en')).toBeUndefined();
  });

  it('is not generated for its surah', () => {
    const questions = listQuestions(bank, 'en', { kind: 'surah', number: surahNumber });
    expect(questions.map((question) => question.id)).not.toContain(id);
  });
});

describe('a published correction', () => {
  const [first, second] = WRITTEN_QUESTIONS.filter(({ topicId }) => topicId === 'sifat');

  it('replaces the bundled question with the same id', () => {
    const corrected = { ...first, prompt: { en: 'Corrected', ar: 'مصحح' } };
    const correctedBank = createQuestionBank({ correctedQuestions: { sifat: [corrected] } });
    expect(findQuestion(correctedBank, first.id, 'en').prompt).toBe('Corrected');
  });

  describe.each([
    ['withdraws', [{ ...first, isWithdrawn: true }, second]],
    ['omits', [second]],
  ])('that %s a written question', (_name, questions) => {
    const correctedBank = createQuestionBank({ correctedQuestions: { sifat: questions } });

    it('still opens it from its id', () => {
      expect(findQuestion(correctedBank, first.id, 'en').prompt).toBe(first.prompt.en);
    });

    it('keeps it out of new quizzes', () => {
      const listed = listQuestions(correctedBank, 'en').filter(
        ({ topicId }) => topicId === 'sifat',
      );
      expect(listed.map(({ id }) => id)).toEqual([second.id]);
    });
  });
});

describe('the lists of misleading quotations', () => {
  it('hold only refs that exist', () => {
    expect(MISLEADING_REFS.filter((ref) => !isAyahRef(ref))).toEqual([]);
  });

  it("hold only pairs of words that are in the Qur'an", () => {
    const skeletonText = listAllRefs()
      .flatMap((ref) => parseAyah(ref, quranText.getAyahText(ref)))
      .map(({ letters }) => getSkeleton(letters))
      .join(' ');
    expect(
      [...MISLEADING_WORD_PAIRS].filter((pair) => !skeletonText.includes(` ${pair} `)),
    ).toEqual([]);
  });
});
