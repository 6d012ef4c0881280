import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';

import type { GuardianshipDocument } from '../../../domain/account/documents';
import { ACCOUNT_LIMITS } from '../../../domain/account/limits';
import { AdultOnlyScreen } from '../../components/account/AdultOnlyScreen';
import { FooterHint } from '../../components/account/FooterHint';
import {
  Button,
  Card,
  EmptyMessage,
  Notice,
  QueryContent,
  RowGroup,
  Screen,
} from '../../components/ui';
import { useChildren } from '../../hooks/useChildren';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAccount } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/useTranslation';
import { AddChildSheet } from './family/AddChildSheet';
import { ChildRow } from './family/ChildRow';

function ChildList({ guardianships }: { guardianships: GuardianshipDocument[] }): ReactElement {
  const { t } = useTranslation();
  if (guardianships.length === 0) {
    return (
      <Card>
        <EmptyMessage
          icon={UsersRound}
          title={t('account.family.emptyTitle')}
          message={t('account.family.emptyMessage')}
        />
      </Card>
    );
  }
  return (
    <>
      <RowGroup>
        {guardianships.map((child) => (
          <ChildRow key={child.childId} child={child} />
        ))}
      </RowGroup>
      <Notice message={t('account.family.switchHint')} />
    </>
  );
}

function FamilyOverview(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const childrenQuery = useChildren();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const isFull = (childrenQuery.data?.length ?? 0) >= ACCOUNT_LIMITS.childCount;
  return (
    <Screen
      title={t('account.family.title')}
      onRefresh={childrenQuery.refetch}
      footer={
        <>
          {isFull && <FooterHint message={t('errors.child_limit_reached', ACCOUNT_LIMITS)} />}
          {!isFull && !isOnline && <FooterHint message={t('common.needsConnection')} />}
          <Button
            icon={Plus}
            label={t('account.family.add')}
            disabled={isFull || !isOnline}
            onPress={() => setIsAddSheetOpen(true)}
          />
        </>
      }
    >
      <QueryContent query={childrenQuery}>
        {(guardianships) => <ChildList guardianships={guardianships} />}
      </QueryContent>
      <AddChildSheet isOpen={isAddSheetOpen} onClose={() => setIsAddSheetOpen(false)} />
    </Screen>
  );
}

export function FamilyScreen(): ReactElement {
  const { t } = useTranslation();
  const isAdult = useAccount().kind === 'adult';
  return isAdult ? <FamilyOverview /> : <AdultOnlyScreen title={t('account.family.title')} />;
}
