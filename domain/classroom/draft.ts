import { SCHEMA_VERSION } from '../api/collections';
import type { QuestionContent, QuestionSource } from '../questions/question';
import type { DraftQuestion, QuestionDocument, QuizDocument, QuizSettings } from './documents';
import { CLASSROOM_LIMITS } from './limits';

const SOURCES_NEEDING_REVIEW: readonly QuestionSource[] = ['ai_topic', 'ai_scan', 'import'];

export function needsReview(source: QuestionSource): boolean {
  return SOURCES_NEEDING_REVIEW.includes(source);
}

export type NewDraft<Time> = Pick<QuizDocument<Time>, 'classId' | 'authorId' | 'createdAt'> &
  Partial<QuizSettings<Time>>;

export function buildDraftQuiz<Time>(draft: NewDraft<Time>): QuizDocument<Time> {
  return {
    schemaVersion: SCHEMA_VERSION,
    classId: draft.classId,
    authorId: draft.authorId,
    title: draft.title ?? '',
    topicId: draft.topicId ?? null,
    difficulty: draft.difficulty ?? 'medium',
    dueAt: draft.dueAt ?? null,
    state: 'draft',
    questionCount: 0,
    createdAt: draft.createdAt,
    publishedAt: null,
    closesAt: null,
    latestDueAt: null,
    firstReleasedAt: null,
    remindedAt: null,
  };
}

/** Copies only the stored fields of `content`. The result is pending if `source` needs review. */
export function buildDraftQuestion(
  content: QuestionContent & Partial<Pick<DraftQuestion, 'uncertainWords' | 'bankId'>>,
  source: QuestionSource,
): DraftQuestion {
  return {
    type: content.type,
    prompt: content.prompt,
    options: content.options,
    ayah: content.ayah && { ref: content.ayah.ref, words: content.ayah.words },
    answerKeys: content.answerKeys,
    explanation: content.explanation,
    topicId: content.topicId,
    source,
    reviewState: needsReview(source) ? 'pending' : 'approved',
    uncertainWords: content.uncertainWords?.slice(0, CLASSROOM_LIMITS.uncertainWordCount) ?? [],
    bankId: content.bankId ?? null,
  };
}

export function buildQuestionDocument(
  question: DraftQuestion,
  quizId: string,
  order: number,
): QuestionDocument {
  return {
    ...buildDraftQuestion(question, question.source),
    schemaVersion: SCHEMA_VERSION,
    reviewState: question.reviewState,
    answerKey: question.answerKeys[0] ?? '',
    quizId,
    order,
  };
}
