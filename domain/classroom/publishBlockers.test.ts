import { expect, it } from 'vitest';

import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import { buildDraftQuestion } from './draft';
import { getPublishBlockers } from './publishBlockers';

const QUIZ = { title: 'Ikhfa', topicId: 'noon', difficulty: 'easy', dueAt: null };
const APPROVED = buildDraftQuestion(SAMPLE_QUESTIONS.mcq, 'manual');
const PENDING = buildDraftQuestion(SAMPLE_QUESTIONS.mcq, 'ai_topic');
const REJECTED = { ...PENDING, answerKeys: [], reviewState: 'rejected' };

it('ignores an invalid question that is rejected', () => {
  expect(getPublishBlockers(QUIZ, [APPROVED, REJECTED], 100)).toEqual([]);
});

it.each([
  ['questions_pending', 2, {}, [PENDING, PENDING]],
  ['no_questions', 1, {}, [REJECTED]],
  ['too_many_questions', 3, {}, Array(103).fill(APPROVED)],
  ['questions_invalid', 1, {}, [{ ...APPROVED, answerKeys: [] }]],
  ['title_required', 1, { title: ' ' }, [APPROVED]],
  ['topic_required', 1, { topicId: null }, [APPROVED]],
  ['due_date_past', 1, { dueAt: 100 }, [APPROVED]],
])('reports %s with count %i', (code, count, settings, questions) => {
  expect(getPublishBlockers({ ...QUIZ, ...settings }, questions, 100)).toEqual([{ code, count }]);
});
