import type { ReactElement } from 'react';

import type { MembershipDocument } from '../../../domain/classroom/documents';
import { useTranslation } from '../../i18n/useTranslation';
import { AccountIdentity } from '../account/AccountIdentity';
import { StudentStats } from './StudentStats';

/** A member's name and role, and a student's totals, for use on the hero. */
export function MemberIdentity({ member }: { member: MembershipDocument }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AccountIdentity
        name={member.name}
        detail={
          member.status === 'active'
            ? t(`classroom.roles.${member.role}`)
            : t(`classroom.members.statuses.${member.status}`)
        }
      />
      {member.role === 'student' && <StudentStats member={member} />}
    </>
  );
}
