import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';

import { AdultOnlyScreen } from '../../components/account/AdultOnlyScreen';
import { EmptyMessage, LoadingPlaceholder, QueryContent, Screen } from '../../components/ui';
import { useChildren } from '../../hooks/useChildren';
import { useAccount } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/useTranslation';
import type { RouteProps } from '../../navigation/routes';
import { ChildOverview } from './family/ChildOverview';

export function ChildScreen({ navigation, route }: RouteProps<'Child'>): ReactElement {
  const { t } = useTranslation();
  const isAdult = useAccount().kind === 'adult';
  const childrenQuery = useChildren();
  const [handover, setHandover] = useState<{ name: string; email: string } | null>(null);
  const child = childrenQuery.data?.find(({ childId }) => childId === route.params.childId);
  const title = t('account.family.title');
  const backAction = { label: t('account.family.back'), onPress: () => navigation.popTo('Family') };

  if (!isAdult) return <AdultOnlyScreen title={title} />;
  if (handover) {
    return (
      <Screen title={title}>
        <EmptyMessage
          icon={CircleCheck}
          title={t('account.child.handedOverTitle', handover)}
          message={t('account.child.handedOverMessage', handover)}
          action={backAction}
        />
      </Screen>
    );
  }
  if (child) {
    return (
      <ChildOverview
        child={child}
        onHandedOver={(email) => setHandover({ name: child.name, email })}
        onDeleted={backAction.onPress}
      />
    );
  }
  return (
    <Screen title={title}>
      {childrenQuery.isFetching ? (
        <LoadingPlaceholder />
      ) : (
        <QueryContent query={childrenQuery}>
          {() => (
            <EmptyMessage
              icon={SearchX}
              tone="neutral"
              title={t('errors.not_guardian')}
              action={backAction}
            />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
