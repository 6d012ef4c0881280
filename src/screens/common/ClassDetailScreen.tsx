import type { ReactElement } from 'react';

import { FallbackScreen } from '../../components/classroom/FallbackScreen';
import { useOwnMembership } from '../../hooks/classroom/useOwnMembership';
import type { RouteProps } from '../../navigation/routes';
import { StudentClassDetail } from '../student/classDetail/StudentClassDetail';
import { TeacherClassDetail } from '../teacher/classDetail/TeacherClassDetail';

export function ClassDetailScreen({ route }: RouteProps<'ClassDetail'>): ReactElement {
  const membershipQuery = useOwnMembership(route.params.classId);
  const membership = membershipQuery.data;
  if (!membership) return <FallbackScreen subject="detail" query={membershipQuery} />;
  return membership.role === 'teacher' ? (
    <TeacherClassDetail key={membership.id} membership={membership} />
  ) : (
    <StudentClassDetail key={membership.id} membership={membership} />
  );
}
