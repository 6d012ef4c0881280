import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { MembershipDocument } from '../../../../domain/classroom/documents';
import { ReadOnlyNotice } from '../../../components/classroom/ReadOnlyNotice';
import { StudentStats } from '../../../components/classroom/StudentStats';
import { Avatar, ListRow, RowGroup, Screen, Section } from '../../../components/ui';
import { useRefreshClass } from '../../../hooks/classroom/useRefreshClass';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { joinDetails } from '../../../i18n/format';
import { useTranslation } from '../../../i18n/useTranslation';
import { LeaveClassButton } from '../../common/member/LeaveClassButton';
import { AssignmentList } from './AssignmentList';
import { ReminderOffer } from './ReminderOffer';

export function StudentClassDetail({
  membership,
}: {
  membership: MembershipDocument;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const refreshClass = useRefreshClass();
  const { classId, userId, name, className, classArchived } = membership;
  return (
    <Screen
      title={className}
      subtitle={joinDetails(t('classroom.roles.student'), name)}
      hero={<StudentStats member={membership} />}
      onRefresh={refreshClass}
    >
      <ReadOnlyNotice isOnline={isOnline} isArchived={classArchived} />
      {!classArchived && <ReminderOffer />}
      <Section title={t('classroom.detail.quizzes')}>
        <AssignmentList classId={classId} />
      </Section>
      <RowGroup>
        <ListRow
          leading={<Avatar name={name} />}
          title={t('classroom.detail.myProgress')}
          subtitle={t('classroom.detail.myProgressHint')}
          onPress={() => navigation.navigate('Member', { classId, userId })}
        />
      </RowGroup>
      <LeaveClassButton membership={membership} />
    </Screen>
  );
}
