import { ApiError } from '../../../domain/api/apiErrors';
import type { WithId } from '../../../domain/api/collections';
import type { QuizDocument } from '../../../domain/classroom/documents';
import { requireWritableClass } from '../classes/access';
import type { CallContext } from '../core/context';
import type { Database } from '../core/database';
import { convertTimestamps, readDocument, type Reader } from '../core/firestore';

export type Quiz = WithId<QuizDocument>;

export async function requireQuiz(db: Database, reader: Reader, quizId: string): Promise<Quiz> {
  const quiz = await readDocument(reader, db.quizzes.doc(quizId));
  if (!quiz) throw new ApiError('quiz_not_found');
  return { ...convertTimestamps(quiz), id: quizId };
}

/** Returns a quiz of an unarchived class that the caller teaches. */
export async function requireWritableQuiz(
  context: CallContext,
  reader: Reader,
  quizId: string,
): Promise<Quiz> {
  const quiz = await requireQuiz(context.db, reader, quizId);
  await requireWritableClass(context, reader, quiz.classId);
  return quiz;
}

/** Like `requireWritableQuiz`, for a published or closed quiz. */
export async function requirePublishedQuiz(
  context: CallContext,
  reader: Reader,
  quizId: string,
): Promise<Quiz> {
  const quiz = await requireWritableQuiz(context, reader, quizId);
  if (quiz.state === 'draft') throw new ApiError('quiz_not_published');
  return quiz;
}
