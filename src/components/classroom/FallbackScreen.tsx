import { StackActions, useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import type { ErrorCode } from '../../services/errors';
import { EmptyMessage, QueryContent, Screen, type QueryState } from '../ui';

export const UNAVAILABLE_ERRORS: readonly unknown[] = [
  'forbidden',
  'not_found',
  'not_member',
] satisfies ErrorCode[];

interface FallbackScreenProps {
  /** The section of the `classroom` catalog that holds the screen's messages. */
  subject: 'detail' | 'member' | 'player';
  /** The query that has no data. Omit it to show the loading state. */
  query?: QueryState<unknown>;
}

/** Replaces a screen whose class, member or quiz is loading, failed to load or is unavailable. */
export function FallbackScreen({ subject, query }: FallbackScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUnavailable = query?.data === null || UNAVAILABLE_ERRORS.includes(query?.error);
  return (
    <Screen title={t(`classroom.${subject}.title`)}>
      {isUnavailable ? (
        <EmptyMessage
          icon={SearchX}
          tone="neutral"
          title={t(`classroom.${subject}.unavailableTitle`)}
          message={t(`classroom.${subject}.unavailableMessage`)}
          action={{
            label: t('classroom.goToClasses'),
            onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Classes' })),
          }}
        />
      ) : (
        <QueryContent
          query={{ data: undefined, error: query?.error, refetch: () => query?.refetch() }}
        >
          {() => null}
        </QueryContent>
      )}
    </Screen>
  );
}
