import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { isActiveStudent } from '../../../domain/classroom/quizProgress';
import { FallbackScreen } from '../../components/classroom/FallbackScreen';
import { MemberIdentity } from '../../components/classroom/MemberIdentity';
import { ReadOnlyNotice } from '../../components/classroom/ReadOnlyNotice';
import { IconTile, ListRow, Notice, RowGroup, Screen, Section } from '../../components/ui';
import { useMember } from '../../hooks/classroom/useMember';
import { useOwnMembership } from '../../hooks/classroom/useOwnMembership';
import { useRefreshClass } from '../../hooks/classroom/useRefreshClass';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../i18n/useTranslation';
import type { RouteProps } from '../../navigation/routes';
import { AssignmentList } from '../student/classDetail/AssignmentList';
import { ClassAverages } from './member/ClassAverages';
import { MemberActions } from './member/MemberActions';
import { MemberQuizList } from './member/MemberQuizList';
import { RecentActivity } from './member/RecentActivity';

export function MemberScreen({ navigation, route }: RouteProps<'Member'>): ReactElement {
  const { t } = useTranslation();
  const { classId, userId } = route.params;
  const isOnline = useIsOnline();
  const refreshClass = useRefreshClass();
  const viewerQuery = useOwnMembership(classId);
  const memberQuery = useMember(classId, userId);
  const member = memberQuery.data;
  if (!viewerQuery.data) return <FallbackScreen subject="detail" query={viewerQuery} />;
  if (!member) return <FallbackScreen subject="member" query={memberQuery} />;
  const isViewerTeacher = viewerQuery.data.role === 'teacher';

  return (
    <Screen
      title={member.className}
      initialChildCount={3}
      hero={<MemberIdentity member={member} />}
      onRefresh={refreshClass}
    >
      <ReadOnlyNotice isOnline={isOnline} isArchived={member.classArchived} />
      {member.status !== 'active' && (
        <Notice tone="warning" message={t(`classroom.member.${member.status}Notice`)} />
      )}
      {isViewerTeacher && isActiveStudent(member) && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon={FileText} />}
            title={t('classroom.member.report')}
            subtitle={t('classroom.member.reportHint')}
            onPress={() => navigation.navigate('StudentReport', { classId, userId })}
          />
        </RowGroup>
      )}
      {member.role === 'student' && (
        <Section title={t('classroom.detail.quizzes')}>
          {isViewerTeacher ? (
            <MemberQuizList member={member} />
          ) : (
            <AssignmentList classId={classId} />
          )}
        </Section>
      )}
      <RecentActivity member={member} />
      <ClassAverages userId={userId} />
      {isViewerTeacher && <MemberActions member={member} />}
    </Screen>
  );
}
