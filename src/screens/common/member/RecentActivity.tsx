import Award from 'lucide-react-native/icons/award';
import Send from 'lucide-react-native/icons/send';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';

import type { MembershipDocument } from '../../../../domain/classroom/documents';
import {
  listRecentActivity,
  type ActivityEvent,
} from '../../../../domain/classroom/memberActivity';
import { IconTile, ListRow, QueryContent, RowGroup, Section } from '../../../components/ui';
import { useRecentSubmissions } from '../../../hooks/classroom/useMember';
import { formatDate } from '../../../i18n/format';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';

const ICONS_BY_KIND = { joined: UserRoundPlus, submitted: Send, graded: Award };

function ActivityRow({ event }: { event: ActivityEvent }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  return (
    <ListRow
      leading={<IconTile icon={ICONS_BY_KIND[event.kind]} size={36} />}
      title={
        event.kind === 'joined'
          ? t('classroom.member.events.joined')
          : t(`classroom.member.events.${event.kind}`, { quizTitle: event.quizTitle })
      }
      subtitle={formatDate(event.time, 'dateTime', language)}
    />
  );
}

export function RecentActivity({ member }: { member: MembershipDocument }): ReactElement {
  const { t } = useTranslation();
  const submissionsQuery = useRecentSubmissions(member.classId, member.userId);
  return (
    <Section title={t('classroom.member.activity')}>
      <QueryContent query={submissionsQuery}>
        {(submissions) => (
          <RowGroup>
            {listRecentActivity(member.joinedAt, submissions).map((event, index) => (
              <ActivityRow key={index} event={event} />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  );
}
