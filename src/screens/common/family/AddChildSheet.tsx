import type { ReactElement } from 'react';

import { nameSchema } from '../../../../domain/account/accountFields';
import { COLLECTIONS } from '../../../../domain/api/collections';
import { TextEditSheet } from '../../../components/account/TextEditSheet';
import type { FamilyMember } from '../../../hooks/account/useChildAccounts';
import type { ActionResult } from '../../../hooks/actionResult';
import { useFunctionMutation } from '../../../hooks/useFunctionMutation';
import { useTranslation } from '../../../i18n/useTranslation';

interface AddChildSheetProps {
  isOpen: boolean;
  onAdded?: (child: FamilyMember) => void;
  onClose: () => void;
}

/** Keep it mounted while closed, so that a retry after a lost reply repeats its `requestId`. */
export function AddChildSheet({
  isOpen,
  onAdded,
  onClose,
}: AddChildSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const addChild = useFunctionMutation('addChild', { invalidates: [[COLLECTIONS.guardianships]] });

  async function saveChild(name: string): Promise<ActionResult<unknown, unknown>> {
    const result = await addChild.run({ name });
    if (result.ok) onAdded?.({ userId: result.value.childId, name });
    return result;
  }

  if (!isOpen) return null;
  return (
    <TextEditSheet
      title={t('account.family.add')}
      label={t('account.family.childName')}
      hint={t('account.family.childNameHint')}
      submitLabel={t('account.family.addAction')}
      schema={nameSchema}
      onSave={saveChild}
      onClose={onClose}
    />
  );
}
