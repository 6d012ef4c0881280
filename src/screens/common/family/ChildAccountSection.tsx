import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { nameSchema } from '../../../../domain/account/accountFields';
import type { GuardianshipDocument } from '../../../../domain/account/documents';
import { SettingRow } from '../../../components/account/SettingRow';
import { TextEditSheet } from '../../../components/account/TextEditSheet';
import { RowGroup, Section } from '../../../components/ui';
import { useAction } from '../../../hooks/useAction';
import { useSession } from '../../../hooks/useSession';
import { useTranslation } from '../../../i18n/useTranslation';
import { DeleteChildDialog } from './DeleteChildDialog';
import { HandOverSheet } from './HandOverSheet';

export interface ChildAccountProps {
  child: GuardianshipDocument;
  onHandedOver: (email: string) => void;
  onDeleted: () => void;
}

export function ChildAccountSection({
  child,
  onHandedOver,
  onDeleted,
}: ChildAccountProps): ReactElement {
  const { t } = useTranslation();
  const renameChild = useAction(useSession().renameChild);
  const [openSheet, setOpenSheet] = useState<'rename' | 'handOver' | 'delete' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <Section title={t('account.profile.accountSection')}>
      <RowGroup>
        <SettingRow
          icon={Pencil}
          title={t('account.child.rename')}
          onPress={() => setOpenSheet('rename')}
        />
        <SettingRow
          icon={KeyRound}
          title={t('account.child.handOver')}
          subtitle={t('account.child.handOverHint')}
          onPress={() => setOpenSheet('handOver')}
        />
        <SettingRow
          isDestructive
          icon={Trash}
          title={t('account.child.delete')}
          onPress={() => setOpenSheet('delete')}
        />
      </RowGroup>
      {openSheet === 'rename' && (
        <TextEditSheet
          title={t('account.child.rename')}
          label={t('account.family.childName')}
          hint={t('account.family.childNameHint')}
          schema={nameSchema}
          initialText={child.name}
          onSave={(name) => renameChild.run({ childId: child.childId, name })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'handOver' && (
        <HandOverSheet child={child} onHandedOver={onHandedOver} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <DeleteChildDialog child={child} onDeleted={onDeleted} onClose={closeSheet} />
      )}
    </Section>
  );
}
