import { useState, type ReactElement } from 'react';

import type { MembershipDocument } from '../../../../domain/classroom/documents';
import {
  listMemberChanges,
  MEMBER_CHANGE_FIELDS,
  type MemberChange,
} from '../../../../domain/classroom/memberChanges';
import { Button, ConfirmDialog, Notice, Row } from '../../../components/ui';
import { useClass } from '../../../hooks/classroom/useClass';
import { useClassMutation } from '../../../hooks/classroom/useClassMutation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAccount } from '../../../hooks/useSession';
import { useTranslation } from '../../../i18n/useTranslation';

interface MemberChangeDialogProps {
  member: MembershipDocument;
  change: MemberChange;
  onClose: () => void;
}

function MemberChangeDialog({ member, change, onClose }: MemberChangeDialogProps): ReactElement {
  const { t } = useTranslation();
  const setMember = useClassMutation('setMember');
  const { classId, userId, name } = member;

  async function confirmChange(): Promise<void> {
    const result = await setMember.run({ classId, userId, ...MEMBER_CHANGE_FIELDS[change] });
    if (result.ok) onClose();
  }

  return (
    <ConfirmDialog
      title={t(`classroom.member.changes.${change}.title`, { name })}
      message={t(`classroom.member.changes.${change}.message`)}
      error={setMember.error === 'child_account' ? null : setMember.error}
      actions={[
        {
          label: t(`classroom.member.changes.${change}.label`),
          variant: change === 'remove' ? 'destructive' : 'primary',
          isBusy: setMember.isPending,
          onPress: confirmChange,
        },
      ]}
      onCancel={onClose}
    >
      {/* The general message for `child_account` addresses the child, not the teacher. */}
      {setMember.error === 'child_account' && (
        <Notice tone="danger" message={t('classroom.member.childCannotTeach')} />
      )}
    </ConfirmDialog>
  );
}

/** The changes that the viewing teacher may make to `member`. */
export function MemberActions({ member }: { member: MembershipDocument }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const isOnline = useIsOnline();
  const classroom = useClass(member.classId).data;
  const [selectedChange, setSelectedChange] = useState<MemberChange | null>(null);
  const changes = classroom ? listMemberChanges(classroom, member, userId) : [];
  return (
    <Row wrap gap="sm">
      {changes.map((change) => (
        <Button
          key={change}
          grow
          size="compact"
          variant={change === 'remove' ? 'danger' : 'secondary'}
          label={t(`classroom.member.changes.${change}.label`)}
          disabled={!isOnline}
          onPress={() => setSelectedChange(change)}
        />
      ))}
      {selectedChange && (
        <MemberChangeDialog
          member={member}
          change={selectedChange}
          onClose={() => setSelectedChange(null)}
        />
      )}
    </Row>
  );
}
