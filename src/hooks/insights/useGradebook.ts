import { useMemo } from 'react';
import { COLLECTIONS, type WithId } from '../../../domain/api/collections';
import type { MembershipDocument, QuizDocument } from '../../../domain/classroom/documents';
import { isActiveStudent } from '../../../domain/classroom/quizProgress';
import {
  buildGradebook,
  buildGradebookRow,
  type Gradebook,
  type GradebookRow,
} from '../../../domain/insights/gradebook';
import { MAX_REPORT_QUIZ_COUNT } from '../../../domain/insights/studentReport';
import { useLiveRoster } from '../classroom/useLiveRoster';
import { createMemberQuery } from '../classroom/useMember';
import type { QueryResult } from '../queryResult';
import { useCurrentTime } from '../useCurrentTime';
import { useServerQuery } from '../useServerQuery';
import { combineQueries, type CombinedQuery } from '../combineQueries';
import { useTeacherMembership } from './useTeacherMembership';

export interface ClassGradebook {
  /** The viewing teacher's membership, which has the class's name and archive state. */
  membership: MembershipDocument;
  gradebook: Gradebook;
}

/** Disabled while `classId` is `undefined`. */
function useNewestQuizzes(
  classId: string | undefined,
  maxCount: number,
): QueryResult<WithId<QuizDocument>[]> {
  return useServerQuery(
    classId === undefined
      ? null
      : {
          key: [COLLECTIONS.quizzes, 'newest', classId, maxCount],
          fetch: (backend, connection) => backend.fetchNewestQuizzes(connection, classId, maxCount),
        },
  );
}

/** The gradebook of the newest `maxQuizCount` quizzes, newest first. Teachers only. */
export function useGradebook(classId: string, maxQuizCount: number): CombinedQuery<ClassGradebook> {
  const membershipQuery = useTeacherMembership(classId);
  const membership = membershipQuery.data;
  const rosterQuery = useLiveRoster(membership?.classId);
  const quizzesQuery = useNewestQuizzes(membership?.classId, maxQuizCount);
  const roster = rosterQuery.data;
  const quizzes = quizzesQuery.data;
  const now = useCurrentTime(quizzes?.map(({ closesAt }) => closesAt));
  const gradebook = useMemo(
    () => roster && quizzes && buildGradebook(roster, quizzes, now),
    [roster, quizzes, now],
  );
  return combineQueries(membership && gradebook && { membership, gradebook }, [
    membershipQuery,
    rosterQuery,
    quizzesQuery,
  ]);
}

/** A report's row, or `null` if `userId` is not an active student. Teachers only. */
export function useGradebookRow(
  classId: string,
  userId: string,
): CombinedQuery<GradebookRow | null> {
  const membershipQuery = useTeacherMembership(classId);
  const membership = membershipQuery.data;
  const memberQuery = useServerQuery(membership ? createMemberQuery(classId, userId) : null);
  const quizzesQuery = useNewestQuizzes(membership?.classId, MAX_REPORT_QUIZ_COUNT);
  const member = memberQuery.data;
  const quizzes = quizzesQuery.data;
  const now = useCurrentTime(quizzes?.map(({ closesAt }) => closesAt));

  function buildRow(): GradebookRow | null | undefined {
    if (member === undefined || quizzes === undefined) return undefined;
    return member && isActiveStudent(member) ? buildGradebookRow(member, quizzes, now) : null;
  }

  return combineQueries(buildRow(), [membershipQuery, memberQuery, quizzesQuery]);
}
