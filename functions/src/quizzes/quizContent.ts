import type { Transaction } from 'firebase-admin/firestore';

import { ApiError } from '../../../domain/api/apiErrors';
import type { WithId } from '../../../domain/api/collections';
import type { QuestionDocument, QuizKey } from '../../../domain/classroom/documents';
import { attachKeys, type KeyedQuestion } from '../../../domain/classroom/grading';
import { CLASSROOM_LIMITS } from '../../../domain/classroom/limits';
import type { Database } from '../core/database';
import { readDocument, type Reader } from '../core/firestore';

export interface QuizContent {
  questions: KeyedQuestion[];
  keys: QuizKey;
}

/** Returns the pending and approved questions in order, or fails if they exceed the limit. */
export async function readUnrejectedQuestions(
  db: Database,
  transaction: Transaction,
  quizId: string,
): Promise<WithId<QuestionDocument>[]> {
  const { docs } = await transaction.get(
    db
      .getQuestionsRef(quizId)
      .where('reviewState', 'in', ['pending', 'approved'])
      .limit(CLASSROOM_LIMITS.questionsPerQuiz + 1),
  );
  if (docs.length > CLASSROOM_LIMITS.questionsPerQuiz) throw new ApiError('too_many_questions');
  return docs
    .map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }))
    .sort((first, second) => first.order - second.order);
}

/** Reads what publishing froze, with any later key corrections. */
export async function readQuizContent(
  db: Database,
  reader: Reader,
  quizId: string,
): Promise<QuizContent> {
  const [paper, key] = await Promise.all([
    readDocument(reader, db.getPaperRef(quizId)),
    readDocument(reader, db.getKeyRef(quizId)),
  ]);
  if (!paper || !key) throw new ApiError('quiz_not_found');
  return { questions: attachKeys(paper.questions, key.keys), keys: key.keys };
}
