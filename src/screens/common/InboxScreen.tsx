import Bell from 'lucide-react-native/icons/bell';
import ListX from 'lucide-react-native/icons/list-x';
import type { ReactElement } from 'react';

import { NotificationRow } from '../../components/inbox/NotificationRow';
import { Button, Card, EmptyMessage, ErrorNotice, QueryContent } from '../../components/ui';
import { ListScreen } from '../../components/ui/ListScreen';
import { useInbox } from '../../hooks/inbox/useInbox';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n/useTranslation';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const inbox = useInbox();
  const notifications = inbox.data ?? [];
  const isEmpty = notifications.length === 0;
  return (
    <ListScreen
      leading="none"
      title={t('common.tabs.Inbox')}
      items={notifications}
      getItemKey={({ id }) => id}
      renderItem={(notification) => (
        <NotificationRow
          notification={notification}
          today={today}
          onPress={() => inbox.openNotification(notification)}
        />
      )}
      listFooter={
        <>
          <ErrorNotice error={inbox.loadMoreError} />
          {(inbox.hasMore || inbox.isLoadingMore) && (
            <Button
              variant="link"
              label={t('inbox.showOlder')}
              isBusy={inbox.isLoadingMore}
              onPress={inbox.loadMore}
            />
          )}
        </>
      }
      footer={
        !isEmpty && (
          <>
            <ErrorNotice error={inbox.clearError} />
            <Button
              variant="secondary"
              icon={ListX}
              label={t('inbox.clearAll')}
              onPress={inbox.clearAll}
            />
          </>
        )
      }
    >
      <QueryContent query={inbox}>
        {() =>
          isEmpty && (
            <Card>
              <EmptyMessage
                icon={Bell}
                title={t('inbox.emptyTitle')}
                message={t('inbox.emptyMessage')}
              />
            </Card>
          )
        }
      </QueryContent>
    </ListScreen>
  );
}
