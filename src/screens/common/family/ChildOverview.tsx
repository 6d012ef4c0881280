import type { ReactElement } from 'react';

import { AccountIdentity } from '../../../components/account/AccountIdentity';
import { ChildProgressSections } from '../../../components/account/ChildProgressSections';
import { FooterHint } from '../../../components/account/FooterHint';
import { StreakPanel } from '../../../components/home/StreakPanel';
import { Button, ErrorNotice, QueryContent, Screen } from '../../../components/ui';
import { useChildProgress } from '../../../hooks/account/useChildProgress';
import { useAction } from '../../../hooks/useAction';
import { useSession } from '../../../hooks/useSession';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n/useTranslation';
import { ChildAccountSection, type ChildAccountProps } from './ChildAccountSection';

export function ChildOverview(props: ChildAccountProps): ReactElement {
  const { t } = useTranslation();
  const { childId, name } = props.child;
  const today = useToday();
  const progressQuery = useChildProgress(childId);
  const openChild = useAction(useSession().openChild);
  return (
    <Screen
      title={t('account.family.title')}
      onRefresh={progressQuery.refetch}
      initialChildCount={1}
      hero={
        <>
          <AccountIdentity name={name} detail={t('account.childAccount')} />
          {progressQuery.data && (
            <StreakPanel practiceDays={progressQuery.data.practiceDays} today={today} />
          )}
        </>
      }
      footer={
        <>
          <ErrorNotice error={openChild.error} />
          <FooterHint message={t('account.switcher.lockHint')} />
          <Button
            label={t('account.child.open', { name })}
            isBusy={openChild.isPending}
            onPress={() => openChild.run(childId)}
          />
        </>
      }
    >
      <QueryContent query={progressQuery}>
        {(progress) => <ChildProgressSections progress={progress} />}
      </QueryContent>
      <ChildAccountSection {...props} />
    </Screen>
  );
}
