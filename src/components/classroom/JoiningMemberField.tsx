import type { ReactElement } from 'react';

import type { FamilyMember } from '../../hooks/account/useChildAccounts';
import { useTranslation } from '../../i18n/useTranslation';
import { Chip, Field, Row } from '../ui';

interface JoiningMemberFieldProps {
  members: readonly FamilyMember[];
  selectedUserId: string | undefined;
  onSelect: (userId: string) => void;
  error?: string;
}

/** Chooses the family member who joins a class. */
export function JoiningMemberField({
  members,
  selectedUserId,
  onSelect,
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
            label={name}
            isSelected={userId === selectedUserId}
            onPress={() => onSelect(userId)}
          />
        ))}
      </Row>
    </Field>
  );
}
