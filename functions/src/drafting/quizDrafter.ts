import type { ParsedInput } from '../../../domain/api/contract';
import type { DraftQuizResult } from '../../../domain/api/quizEndpoints';

export type DraftQuizRequest = ParsedInput<'draftQuiz'>;

export interface QuizDrafter {
  /** Rejects with the `ApiError` code `drafting_failed` if its source of questions fails. */
  draftQuiz(request: DraftQuizRequest): Promise<DraftQuizResult>;
}
