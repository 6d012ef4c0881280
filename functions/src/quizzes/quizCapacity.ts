import { ApiError } from '../../../domain/api/apiErrors';
import { CLASSROOM_LIMITS } from '../../../domain/classroom/limits';
import type { Database } from '../core/database';
import { countDocuments } from '../core/firestore';

/** Bounds the per-quiz maps of each membership. Drafts add nothing to those. */
export async function requireQuizCapacity(db: Database, classId: string): Promise<void> {
  const quizCount = await countDocuments(
    db.quizzes.where('classId', '==', classId).where('state', 'in', ['published', 'closed']),
  );
  if (quizCount >= CLASSROOM_LIMITS.quizzesPerClass) throw new ApiError('quiz_limit_reached');
}
