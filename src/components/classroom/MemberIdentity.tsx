import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MembershipDocument } from '../../../domain/classroom/documents';
import { Avatar, Column, Row, Text } from '../ui';
import { StudentStats } from './StudentStats';

/** A member's name and role, and a student's totals, for use on the hero. */
export function MemberIdentity({ member }: { member: MembershipDocument }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row gap="md">
        <Avatar isOnHero name={member.name} size={60} />
        <Column fill>
          <Text role="heading" variant="title" color="onHero">
            {member.name}
          </Text>
          <Text color="onHeroAccent">
            {member.status === 'active'
              ? t(`classroom.roles.${member.role}`)
              : t(`classroom.members.statuses.${member.status}`)}
          </Text>
        </Column>
      </Row>
      {member.role === 'student' && <StudentStats member={member} />}
    </>
  );
}
