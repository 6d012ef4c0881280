import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import type { DeletionImpact } from '../../services/backend';
import { Avatar, IconTile, ListRow, RowGroup, Section, Text } from '../ui';

interface DeletionImpactSectionsProps {
  impact: DeletionImpact;
  onOpenClass: (classId: string) => void;
  onOpenChild: (childId: string) => void;
}

export function DeletionImpactSections({
  impact: { classes, children },
  onOpenClass,
  onOpenChild,
}: DeletionImpactSectionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {classes.length > 0 && (
        <Section title={t('account.deletion.classesTitle')}>
          <RowGroup>
            {classes.map(({ id, name }) => (
              <ListRow
                key={id}
                title={name}
                leading={<IconTile icon={UsersRound} size={40} />}
                onPress={() => onOpenClass(id)}
              />
            ))}
          </RowGroup>
          <Text variant="caption" color="textBody">
            {t('account.deletion.classesMessage')}
          </Text>
        </Section>
      )}
      {children.length > 0 && (
        <Section title={t('account.deletion.childrenTitle')}>
          <RowGroup>
            {children.map(({ childId, name }) => (
              <ListRow
                key={childId}
                title={name}
                leading={<Avatar name={name} />}
                onPress={() => onOpenChild(childId)}
              />
            ))}
          </RowGroup>
          <Text variant="caption" color="textBody">
            {t('account.deletion.childrenMessage')}
          </Text>
        </Section>
      )}
    </>
  );
}
