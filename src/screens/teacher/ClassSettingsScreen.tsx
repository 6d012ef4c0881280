import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { ReadOnlyNotice } from '../../components/classroom/ReadOnlyNotice';
import { IconTile, ListRow, QueryContent, RowGroup, Screen } from '../../components/ui';
import { useClass } from '../../hooks/classroom/useClass';
import { useOwnMembership } from '../../hooks/classroom/useOwnMembership';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../i18n/useTranslation';
import type { RouteProps } from '../../navigation/routes';
import { LeaveClassButton } from '../common/member/LeaveClassButton';
import { ArchiveCard } from './classSettings/ArchiveCard';
import { RenameForm } from './classSettings/RenameForm';

export function ClassSettingsScreen({
  navigation,
  route,
}: RouteProps<'ClassSettings'>): ReactElement {
  const { t } = useTranslation();
  const { classId } = route.params;
  const isOnline = useIsOnline();
  const classQuery = useClass(classId);
  const membership = useOwnMembership(classId).data;
  return (
    <Screen title={t('classroom.settings.title')} subtitle={membership?.className}>
      <QueryContent query={classQuery}>
        {(classroom) =>
          classroom && (
            <>
              <ReadOnlyNotice isOnline={isOnline} isArchived={classroom.archived} />
              {!classroom.archived && <RenameForm classroom={classroom} />}
              <RowGroup>
                <ListRow
                  leading={<IconTile icon={UsersRound} />}
                  title={t('classroom.members.title')}
                  subtitle={t('classroom.settings.membersHint')}
                  onPress={() => navigation.navigate('ClassMembers', { classId })}
                />
              </RowGroup>
              <ArchiveCard classroom={classroom} />
              {membership && membership.userId !== classroom.ownerId && (
                <LeaveClassButton membership={membership} />
              )}
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
