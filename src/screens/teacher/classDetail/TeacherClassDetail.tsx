import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';

import type { MembershipDocument } from '../../../../domain/classroom/documents';
import { isActiveStudent } from '../../../../domain/classroom/quizProgress';
import { ReadOnlyNotice } from '../../../components/classroom/ReadOnlyNotice';
import { Button, ErrorNotice, Screen } from '../../../components/ui';
import { useLiveMembers } from '../../../hooks/classroom/useClassMembers';
import { useLiveRoster } from '../../../hooks/classroom/useLiveRoster';
import { useRefreshClass } from '../../../hooks/classroom/useRefreshClass';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { joinDetails } from '../../../i18n/format';
import { useTranslation } from '../../../i18n/useTranslation';
import { ClassInvitation } from './ClassInvitation';
import { MembersSection } from './MembersSection';
import { QuizzesSection } from './QuizzesSection';

export function TeacherClassDetail({
  membership,
}: {
  membership: MembershipDocument;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const refreshClass = useRefreshClass();
  const { classId, className, classArchived } = membership;
  const membersQuery = useLiveMembers(classId);
  const firstPage = membersQuery.data;
  // Counts and averages need every member, so a class of several pages loads them on request.
  const [isRosterRequested, setIsRosterRequested] = useState(false);
  const rosterQuery = useLiveRoster(isRosterRequested ? classId : undefined);
  const roster = firstPage?.isComplete ? firstPage.members : rosterQuery.data;

  return (
    <Screen
      title={className}
      subtitle={joinDetails(
        t('classroom.detail.youTeach'),
        roster &&
          t('classroom.detail.studentCount', { count: roster.filter(isActiveStudent).length }),
      )}
      actions={[
        {
          icon: ChartNoAxesColumn,
          label: t('classroom.detail.insights'),
          onPress: () => navigation.navigate('ClassInsights', { classId }),
        },
        {
          icon: Settings,
          label: t('classroom.settings.title'),
          onPress: () => navigation.navigate('ClassSettings', { classId }),
        },
      ]}
      hero={<ClassInvitation membership={membership} />}
      gap="xs"
      initialChildCount={2}
      onRefresh={refreshClass}
    >
      <ReadOnlyNotice isOnline={isOnline} isArchived={classArchived} />
      <QuizzesSection classId={classId} roster={roster} canCreate={isOnline && !classArchived} />
      {firstPage && !roster && (
        <Button
          variant="link"
          label={t('classroom.detail.showProgress')}
          isBusy={rosterQuery.isLoading}
          onPress={() => setIsRosterRequested(true)}
        />
      )}
      <ErrorNotice error={rosterQuery.error} />
      <MembersSection classId={classId} membersQuery={membersQuery} />
    </Screen>
  );
}
