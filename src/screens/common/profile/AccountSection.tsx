import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import School from 'lucide-react-native/icons/school';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';

import { institutionNameSchema, nameSchema } from '../../../../domain/account/accountFields';
import type { UserDocument } from '../../../../domain/account/documents';
import { COLLECTIONS } from '../../../../domain/api/collections';
import { SettingRow } from '../../../components/account/SettingRow';
import { TextEditSheet } from '../../../components/account/TextEditSheet';
import { RowGroup, Section } from '../../../components/ui';
import { useChildren } from '../../../hooks/useChildren';
import { useFunctionMutation } from '../../../hooks/useFunctionMutation';
import { useChangeProfile } from '../../../hooks/useProfile';
import { useAccount } from '../../../hooks/useSession';
import { formatList } from '../../../i18n/format';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';

function FamilyRow(): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const navigation = useNavigation();
  const childNames = (useChildren().data ?? []).map(({ name }) => name);
  return (
    <SettingRow
      icon={UsersRound}
      title={t('account.family.title')}
      subtitle={formatList(childNames, language) || t('account.profile.familyHint')}
      onPress={() => navigation.navigate('Family')}
    />
  );
}

export function AccountSection({ profile }: { profile: UserDocument }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdult = useAccount().kind === 'adult';
  const changeProfile = useChangeProfile();
  const setName = useFunctionMutation('setName', {
    invalidates: [[COLLECTIONS.users], [COLLECTIONS.memberships]],
  });
  const [editedField, setEditedField] = useState<'name' | 'institution' | null>(null);
  return (
    <Section title={t('account.profile.accountSection')}>
      <RowGroup>
        <SettingRow
          icon={UserRound}
          title={t('auth.name')}
          subtitle={profile.name}
          onPress={() => setEditedField('name')}
        />
        <SettingRow
          icon={School}
          title={t('account.profile.institution')}
          subtitle={profile.institutionName ?? t('account.profile.noInstitution')}
          onPress={() => setEditedField('institution')}
        />
        {isAdult ? (
          <FamilyRow />
        ) : (
          <SettingRow
            icon={ArrowLeftRight}
            title={t('home.switchAccount')}
            onPress={() => navigation.navigate('SwitchAccount')}
          />
        )}
      </RowGroup>
      {editedField === 'name' && (
        <TextEditSheet
          title={t('account.profile.editName')}
          label={t('auth.name')}
          hint={t('account.profile.nameHint')}
          schema={nameSchema}
          initialText={profile.name}
          onSave={(name) => setName.run({ name })}
          onClose={() => setEditedField(null)}
        />
      )}
      {editedField === 'institution' && (
        <TextEditSheet
          title={t('account.profile.institution')}
          label={t('auth.institution')}
          schema={institutionNameSchema}
          initialText={profile.institutionName ?? ''}
          onSave={(text) => changeProfile({ institutionName: text || null })}
          onClose={() => setEditedField(null)}
        />
      )}
    </Section>
  );
}
