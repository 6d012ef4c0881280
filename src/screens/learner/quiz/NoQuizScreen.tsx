import { StackActions, useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { EmptyMessage, Screen } from '../../../components/ui';
import { useTranslation } from '../../../i18n/useTranslation';

/** Says why there is no quiz to show, and offers Self-Quiz Setup. */
export function NoQuizScreen({ reason }: { reason: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen leading="close" title={t('practice.selfQuiz')}>
      <EmptyMessage
        icon={ListChecks}
        title={reason}
        action={{
          label: t('practice.player.chooseTopics'),
          onPress: () => navigation.dispatch(StackActions.replace('SelfQuizSetup')),
        }}
      />
    </Screen>
  );
}
