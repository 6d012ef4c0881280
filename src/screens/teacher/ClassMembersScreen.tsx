import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useState, type ReactElement } from 'react';

import { MemberRow } from '../../components/classroom/MemberRow';
import { ReadOnlyNotice } from '../../components/classroom/ReadOnlyNotice';
import { EmptyMessage, QueryContent, RowGroup, SegmentedControl } from '../../components/ui';
import { ListScreen } from '../../components/ui/ListScreen';
import { useClassMembers } from '../../hooks/classroom/useClassMembers';
import { useOwnMembership } from '../../hooks/classroom/useOwnMembership';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../i18n/useTranslation';
import type { RouteProps } from '../../navigation/routes';

const LISTED_STATUSES = ['active', 'removed'] as const;
const LISTED_ROLES = ['student', 'teacher'] as const;

export function ClassMembersScreen({
  navigation,
  route,
}: RouteProps<'ClassMembers'>): ReactElement {
  const { t } = useTranslation();
  const { classId } = route.params;
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<(typeof LISTED_STATUSES)[number]>('active');
  const membership = useOwnMembership(classId).data;
  const membersQuery = useClassMembers(classId, status);
  const listedMembers = LISTED_ROLES.flatMap((role) =>
    (membersQuery.data ?? []).filter((member) => member.role === role),
  );
  return (
    <ListScreen
      title={t('classroom.members.title')}
      subtitle={membership?.className}
      toolbar={
        <SegmentedControl
          label={t('classroom.members.title')}
          options={LISTED_STATUSES.map((value) => ({
            value,
            label: t(`classroom.members.statuses.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      }
      items={listedMembers}
      getItemKey={({ id }) => id}
      renderItem={(member) => (
        <RowGroup>
          <MemberRow
            member={member}
            onPress={() => navigation.navigate('Member', { classId, userId: member.userId })}
          />
        </RowGroup>
      )}
      onEndReached={membersQuery.loadMore}
      onRefresh={membersQuery.refetch}
    >
      <ReadOnlyNotice isOnline={isOnline} />
      <QueryContent query={membersQuery}>
        {(members) =>
          // The active list always holds the teacher.
          members.length === 0 && (
            <EmptyMessage
              icon={UserRoundCheck}
              title={t('classroom.members.noneRemoved')}
              message={t('classroom.members.noneRemovedMessage')}
            />
          )
        }
      </QueryContent>
    </ListScreen>
  );
}
