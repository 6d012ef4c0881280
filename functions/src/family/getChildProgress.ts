import type { ChildProgress } from '../../../domain/api/accountEndpoints';
import type { ParsedInput } from '../../../domain/api/contract';
import { MAX_TIME } from '../../../domain/api/time';
import type { MembershipDocument } from '../../../domain/classroom/documents';
import { getStudentDeadline, getStudentQuizStatus } from '../../../domain/classroom/quizState';
import { queryActiveMemberships } from '../classes/memberships';
import type { CallContext } from '../core/context';
import type { Database } from '../core/database';
import { convertTimestamps, queryDocuments, readDocument } from '../core/firestore';
import { requireActiveChild } from './access';

const MAX_QUIZZES_PER_CLASS = 20;
const MAX_GRADE_COUNT = 10;

async function listDueQuizzes(
  db: Database,
  membership: MembershipDocument,
  now: number,
): Promise<ChildProgress['dueQuizzes']> {
  const latestQuizzes = await db.quizzes
    .where('classId', '==', membership.classId)
    .where('state', '==', 'published')
    .orderBy('publishedAt', 'desc')
    .limit(MAX_QUIZZES_PER_CLASS)
    .get();
  const retryQuizzes = await Promise.all(
    Object.entries(membership.retryDeadlines)
      .filter(
        ([quizId, deadline]) =>
          deadline >= now && !latestQuizzes.docs.some(({ id }) => id === quizId),
      )
      .map(([quizId]) => db.quizzes.doc(quizId).get()),
  );

  return [...latestQuizzes.docs, ...retryQuizzes].flatMap((snapshot) => {
    const stored = snapshot.data();
    if (!stored) return [];
    const quiz = { ...convertTimestamps(stored), id: snapshot.id };
    if (!['open', 'retry'].includes(getStudentQuizStatus(quiz, membership, now))) return [];
    const dueAt = getStudentDeadline(quiz, membership, now);
    return { quizId: quiz.id, title: quiz.title, className: membership.className, dueAt };
  });
}

async function listGrades(
  db: Database,
  childId: string,
  memberships: readonly MembershipDocument[],
): Promise<ChildProgress['grades']> {
  const submissions = await queryDocuments(
    db.submissions
      .where('userId', '==', childId)
      .where('state', '==', 'graded')
      .orderBy('releasedAt', 'desc')
      .limit(MAX_GRADE_COUNT),
  );
  return submissions.flatMap(
    ({ quizId, classId, quizTitle: title, score, comment, releasedAt }) => {
      const className = memberships.find((membership) => membership.classId === classId)?.className;
      if (!className || score === null || !releasedAt) return [];
      return { quizId, title, className, score, comment, releasedAt: releasedAt.toMillis() };
    },
  );
}

export async function getChildProgress(
  context: CallContext,
  { childId }: ParsedInput<'getChildProgress'>,
): Promise<ChildProgress> {
  const { db } = context;
  await requireActiveChild(context, db.firestore, childId);
  const memberships = convertTimestamps(await queryDocuments(queryActiveMemberships(db, childId)));
  const [profile, grades, dueQuizzesByClass] = await Promise.all([
    readDocument(db.firestore, db.users.doc(childId)),
    listGrades(db, childId, memberships),
    Promise.all(memberships.map((membership) => listDueQuizzes(db, membership, context.getNow()))),
  ]);

  const dueQuizzes = dueQuizzesByClass
    .flat()
    .sort((first, second) => (first.dueAt ?? MAX_TIME) - (second.dueAt ?? MAX_TIME));
  return { practiceDays: profile?.practiceDays ?? [], dueQuizzes, grades };
}
