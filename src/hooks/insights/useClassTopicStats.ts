import { useMemo } from 'react';
import type { MembershipDocument, TopicStats } from '../../../domain/classroom/documents';
import { isActiveStudent } from '../../../domain/classroom/quizProgress';
import { sumTopicStats } from '../../../domain/classroom/scores';
import { useLiveRoster } from '../classroom/useLiveRoster';
import { combineQueries, type CombinedQuery } from '../combineQueries';
import { useTeacherMembership } from './useTeacherMembership';

export interface ClassTopicStats {
  students: MembershipDocument[];
  classStats: TopicStats;
}

/** The active students and the sum of their topic results. Teachers only. */
export function useClassTopicStats(classId: string): CombinedQuery<ClassTopicStats> {
  const membershipQuery = useTeacherMembership(classId);
  const rosterQuery = useLiveRoster(membershipQuery.data?.classId);
  const roster = rosterQuery.data;
  const data = useMemo(() => {
    if (!roster) return undefined;
    const students = roster.filter(isActiveStudent);
    return { students, classStats: sumTopicStats(students.map(({ topicStats }) => topicStats)) };
  }, [roster]);
  return combineQueries(data, [membershipQuery, rosterQuery]);
}
