import { isDeepStrictEqual } from 'node:util';

import type { Transaction } from 'firebase-admin/firestore';

import { ApiError } from '../../../domain/api/apiErrors';
import type { FunctionOutput, ParsedInput } from '../../../domain/api/contract';
import type { KeyEntry, QuizKey } from '../../../domain/classroom/documents';
import { correctMarking, gradeAnswers } from '../../../domain/classroom/grading';
import { getSavedMarking } from '../../../domain/classroom/marking';
import { validateAnswerKeys } from '../../../domain/questions/questionTypes';
import { splitIntoChunks } from '../core/arrays';
import { runCallerTransaction } from '../core/caller';
import type { CallContext } from '../core/context';
import type { Database } from '../core/database';
import { readDocument } from '../core/firestore';
import { requirePublishedQuiz, type Quiz } from '../quizzes/access';
import { readQuizContent, type QuizContent } from '../quizzes/quizContent';
import { getReleaseChunkSize } from './chunkSize';
import { correctUnreleasedMarks } from './correctUnreleasedMarks';
import { releaseGrade } from './releaseGrade';
import { readStudentRecords, type StudentRecord } from './studentRecords';

type Correction = ParsedInput<'correctKey'>;

function applyCorrection(content: QuizContent, correction: Correction): QuizKey {
  const question = content.questions.find(({ id }) => id === correction.questionId);
  if (!question) throw new ApiError('question_not_found');

  const entry: KeyEntry = {
    topicId: question.topicId,
    answerKeys: correction.answerKeys ?? question.answerKeys,
    explanation: correction.explanation ?? question.explanation,
    voided: correction.voided ?? question.voided,
  };
  if (validateAnswerKeys({ ...question, ...entry })) throw new ApiError('answer_key_invalid');

  const keys = { ...content.keys, [question.id]: entry };
  if (Object.values(keys).every((key) => key.voided)) throw new ApiError('last_question');
  return keys;
}

/** Returns whether the released score changed. */
function rescoreSubmission(
  context: CallContext,
  transaction: Transaction,
  record: StudentRecord,
  { questions, keys }: QuizContent,
): boolean {
  const { db } = context;
  const { submission } = record;
  const { quizId, classId, userId, answers, comment } = submission;
  const marking = getSavedMarking(submission);
  const { marks, editTimes } = correctMarking(marking, questions, submission, context.getNow());
  const { score, ...grade } = gradeAnswers(questions, answers, marks);
  if (score !== null) {
    releaseGrade(context, transaction, record, { ...grade, score, comment, keys, editTimes });
    return score !== submission.score;
  }

  // A restored short answer was never marked: the work returns to the teacher, and its score stands.
  transaction.update(db.getSubmissionRef(quizId, userId), {
    state: 'submitted',
    answers: grade.answers,
    keys: null,
    editTimes,
  });
  transaction.update(db.getMembershipRef(classId, userId), {
    [`workStatuses.${quizId}`]: 'submitted',
  });
  return false;
}

/** Rescores the submissions of `userIds` that hold an outdated key. Returns how many scores changed. */
function rescoreChunk(context: CallContext, quiz: Quiz, userIds: string[]): Promise<number> {
  const { db } = context;
  return db.firestore.runTransaction(async (transaction) => {
    const content = await readQuizContent(db, transaction, quiz.id);
    const records = await readStudentRecords(db, transaction, quiz, userIds);
    const outdated = records
      .filter((record) => record !== undefined)
      .filter(
        ({ submission }) => submission.keys && !isDeepStrictEqual(submission.keys, content.keys),
      );
    let changedCount = 0;
    for (const record of outdated) {
      if (rescoreSubmission(context, transaction, record, content)) changedCount += 1;
    }
    return changedCount;
  });
}

async function listGradedUserIds(db: Database, quizId: string): Promise<string[]> {
  const graded = db.submissions.where('quizId', '==', quizId).where('state', '==', 'graded');
  const { docs } = await graded.select('userId').get();
  return docs.map((snapshot): string => snapshot.get('userId'));
}

export async function correctKey(
  context: CallContext,
  correction: Correction,
): Promise<FunctionOutput<'correctKey'>> {
  const { db } = context;
  const { quizId } = correction;
  const keyRef = db.getKeyRef(quizId);

  const { quiz, keys } = await runCallerTransaction(context, async (transaction) => {
    const quiz = await requirePublishedQuiz(context, transaction, quizId);
    const previous = await readQuizContent(db, transaction, quizId);
    const keys = applyCorrection(previous, correction);
    await correctUnreleasedMarks(context, transaction, { quizId, previous, keys });
    transaction.update(keyRef, { keys, regrading: true });
    return { quiz, keys };
  });

  let rescoredCount = 0;
  const userIds = await listGradedUserIds(db, quizId);
  for (const chunk of splitIntoChunks(userIds, getReleaseChunkSize(quiz.questionCount))) {
    rescoredCount += await rescoreChunk(context, quiz, chunk);
  }

  await db.firestore.runTransaction(async (transaction) => {
    // If a later correction changed the keys meanwhile, that call clears the flag.
    const current = await readDocument(transaction, keyRef);
    if (isDeepStrictEqual(current?.keys, keys)) transaction.update(keyRef, { regrading: false });
  });
  return { rescoredCount };
}
