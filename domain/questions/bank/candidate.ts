import { EXCLUDED_REFS } from '../../../content/listedAyat';
import type { WrittenQuestion } from '../../../content/questions/writtenQuestion';
import type { Language } from '../../language';
import { createSeededRandom, shuffleItems } from '../../random';
import type { TopicId } from '../../tajweed/syllabus';
import type { BankQuestion } from '../question';
import { QUESTION_FORMS } from './forms';
import type { QuestionForm } from './forms/questionForm';
import { findOccurrence, isAskable, type Occurrence } from './occurrence';
import { getAyahAnalysis, type QuestionBank } from './questionBank';
import { formatQuestionId, parseQuestionId } from './questionId';

/** A bilingual question, written or generated, before it is chosen for a quiz. */
export interface Candidate {
  question: WrittenQuestion;
  /** Absent for a written question. */
  occurrence?: Occurrence;
}

/** The result depends only on the arguments, so the same id always gives the same question. */
export function generateCandidate(
  form: QuestionForm,
  occurrence: Occurrence,
  topicId: TopicId,
): Candidate | undefined {
  const difficulty = form.getDifficulty(occurrence.finding.topicId);
  if (!difficulty) return undefined;
  const id = formatQuestionId({
    topicId,
    formId: form.id,
    ref: occurrence.analysis.ref,
    wordIndex: occurrence.word.index,
    foundTopicId: occurrence.finding.topicId,
  });
  const body = form.buildBody(occurrence, topicId, createSeededRandom(`distractors ${id}`));
  return body && { question: { ...body, id, topicId, difficulty }, occurrence };
}

/** Rebuilds the question with a stored `id`, whether or not a new quiz may use it. */
export function findCandidate(bank: QuestionBank, id: string): Candidate | undefined {
  const key = parseQuestionId(id);
  if (!key) {
    const question = bank.writtenQuestionById.get(id);
    return question && { question };
  }
  const form = QUESTION_FORMS.find((known) => known.id === key.formId);
  if (!form || !bank.quranText.getAyahText(key.ref)) return undefined;
  if (![key.topicId, ...form.listCounterTopics(key.topicId)].includes(key.foundTopicId))
    return undefined;
  const analysis = getAyahAnalysis(bank, key.ref);
  const occurrence = findOccurrence(analysis, key.foundTopicId, key.wordIndex);
  return occurrence && generateCandidate(form, occurrence, key.topicId);
}

/** Whether new quizzes no longer use the candidate. */
export function isWithdrawn(bank: QuestionBank, { question, occurrence }: Candidate): boolean {
  if (!occurrence) return !bank.writtenQuestions.includes(question);
  return EXCLUDED_REFS.has(occurrence.analysis.ref) || !isAskable(occurrence);
}

export function listAnswerKeys(question: WrittenQuestion, language: Language): string[] {
  if (question.type === 'mcq') return [question.answer[language]];
  return question.type === 'short' ? [...question.answerKeys[language]] : [String(question.isTrue)];
}

/** The id seeds the order, so a resumed quiz and the other language show the same one. */
function listOptions(question: WrittenQuestion, language: Language): string[] {
  if (question.type !== 'mcq') return [];
  const options = [question.answer[language], ...question.distractors[language]];
  return shuffleItems(options, createSeededRandom(question.id));
}

export function toBankQuestion({ question }: Candidate, language: Language): BankQuestion {
  const { id, topicId, difficulty, type, ayah } = question;
  return {
    id,
    topicId,
    difficulty,
    type,
    prompt: question.prompt[language],
    options: listOptions(question, language),
    ayah: ayah ? { ref: ayah.ref, words: [...ayah.words] } : null,
    answerKeys: listAnswerKeys(question, language),
    explanation: question.explanation[language],
  };
}
