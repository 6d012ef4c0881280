import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { ApiError } from '../../../domain/api/apiErrors';
import { SCHEMA_VERSION } from '../../../domain/api/collections';
import type { ParsedInput } from '../../../domain/api/contract';
import type { GradeSkipReason, GradingResult } from '../../../domain/api/gradingEndpoints';
import type { MarksDocument } from '../../../domain/classroom/documents';
import { gradeAnswers } from '../../../domain/classroom/grading';
import {
  applyMarkingEdit,
  getSavedMarking,
  stampMarkingEdit,
} from '../../../domain/classroom/marking';
import { splitIntoChunks } from '../core/arrays';
import { runCallerTransaction } from '../core/caller';
import type { CallContext } from '../core/context';
import { readDocuments } from '../core/firestore';
import { requirePublishedQuiz } from '../quizzes/access';
import { readQuizContent, type QuizContent } from '../quizzes/quizContent';
import { closeQuiz } from '../quizzes/updateQuiz';
import { getReleaseChunkSize, MAX_CHUNK_SIZE } from './chunkSize';
import { releaseGrade } from './releaseGrade';
import { readStudentRecords, type StudentRecord } from './studentRecords';

type GradingInput = ParsedInput<'gradeSubmissions'>;
type GradeInput = GradingInput['grades'][number];
type GradeOutcome = 'released' | 'saved' | GradeSkipReason;

interface GradingBatch {
  context: CallContext;
  transaction: Transaction;
  content: QuizContent;
  release: boolean;
}

/** Releases the grade if that is requested and possible, and saves the marks otherwise. */
function applyGrade(
  { context, transaction, content, release }: GradingBatch,
  input: GradeInput,
  record: StudentRecord | undefined,
  unreleased: MarksDocument | undefined,
): GradeOutcome {
  if (!record) return 'not_found';
  const { classId, quizId, userId, attempt, answers, held } = record.submission;
  if (attempt !== input.attempt) return 'stale_attempt';
  if (!Object.keys(input.marks).every((questionId) => Object.hasOwn(content.keys, questionId))) {
    throw new ApiError('question_not_found');
  }

  const saved = getSavedMarking(record.submission, unreleased);
  const { marks, comment, editTimes } = applyMarkingEdit(saved, {
    ...input,
    editTimes: input.editTimes ?? stampMarkingEdit(input, saved.editTimes, context.getNow()),
  });
  const { score, ...grade } = gradeAnswers(content.questions, answers, marks);
  const marksRef = context.db.getMarksRef(quizId, userId);

  if (release && !held && score !== null) {
    releaseGrade(context, transaction, record, {
      ...grade,
      score,
      comment: comment || null,
      keys: content.keys,
      editTimes,
    });
    if (unreleased) transaction.delete(marksRef);
    return 'released';
  }

  transaction.set(marksRef, {
    schemaVersion: SCHEMA_VERSION,
    classId,
    quizId,
    userId,
    attempt,
    marks,
    comment,
    editTimes,
  });
  if (!release) return 'saved';
  return held ? 'held' : 'unmarked';
}

function gradeChunk(
  context: CallContext,
  { quizId, grades, release }: GradingInput,
): Promise<{ userId: string; outcome: GradeOutcome }[]> {
  const { db } = context;
  const userIds = grades.map((grade) => grade.userId);
  const marksRefs = userIds.map((userId) => db.getMarksRef(quizId, userId));

  return runCallerTransaction(context, async (transaction) => {
    const quiz = await requirePublishedQuiz(context, transaction, quizId);
    const [content, records, unreleasedMarks] = await Promise.all([
      readQuizContent(db, transaction, quizId),
      readStudentRecords(db, transaction, quiz, userIds),
      readDocuments(transaction, marksRefs),
    ]);

    const batch = { context, transaction, content, release };
    const results = grades.map((grade, index) => ({
      userId: grade.userId,
      outcome: applyGrade(batch, grade, records[index], unreleasedMarks[index]),
    }));
    if (quiz.firstReleasedAt === null && results.some(({ outcome }) => outcome === 'released')) {
      const firstReleasedAt = Timestamp.fromMillis(context.getNow());
      transaction.update(db.quizzes.doc(quizId), { firstReleasedAt });
    }
    return results;
  });
}

export async function gradeSubmissions(
  context: CallContext,
  input: GradingInput,
): Promise<GradingResult> {
  const quiz = await requirePublishedQuiz(context, context.db.firestore, input.quizId);
  if (input.closeQuiz) await closeQuiz(context, quiz.id);

  const chunkSize = input.release ? getReleaseChunkSize(quiz.questionCount) : MAX_CHUNK_SIZE;
  const result: GradingResult = { releasedUserIds: [], skipped: [] };
  for (const grades of splitIntoChunks(input.grades, chunkSize)) {
    for (const { userId, outcome } of await gradeChunk(context, { ...input, grades })) {
      if (outcome === 'released') result.releasedUserIds.push(userId);
      else if (outcome !== 'saved') result.skipped.push({ userId, reason: outcome });
    }
  }
  return result;
}
