import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import type { FamilyMember } from '../../hooks/account/useChildAccounts';
import { useTranslation } from '../../i18n/useTranslation';
import { Button, Chip, Field, Row } from '../ui';

interface JoiningMemberFieldProps {
  members: readonly FamilyMember[];
  activeUserId: string;
  selectedUserId: string | undefined;
  onSelect: (member: FamilyMember) => void;
  /** Without it, the Add a child button is omitted. */
  onAddChild?: () => void;
  error?: string;
}

/** Chooses the family member who joins a class. */
export function JoiningMemberField({
  members,
  activeUserId,
  selectedUserId,
  onSelect,
  onAddChild,
  error,
}: JoiningMemberFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = t('classroom.join.member');
  return (
    <Field label={label} error={error}>
      <Row wrap gap="xs" role="radiogroup" aria-label={label}>
        {members.map(({ userId, name }) => (
          <Chip
            key={userId}
            role="radio"
            label={userId === activeUserId ? t('classroom.join.self', { name }) : name}
            isSelected={userId === selectedUserId}
            onPress={() => onSelect({ userId, name })}
          />
        ))}
      </Row>
      {onAddChild && (
        <Row>
          <Button variant="link" icon={Plus} label={t('account.family.add')} onPress={onAddChild} />
        </Row>
      )}
    </Field>
  );
}
