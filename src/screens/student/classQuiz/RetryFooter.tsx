import { StackActions, useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import type { SubmissionDocument } from '../../../../domain/classroom/documents';
import { ResultFooter } from '../../../components/quiz/ResultFooter';
import { Notice } from '../../../components/ui';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { formatDate } from '../../../i18n/format';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';

/** A `ResultFooter` that offers a granted retry until its deadline. */
export function RetryFooter({ submission }: { submission: SubmissionDocument }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const navigation = useNavigation();
  const { quizId, retryDueAt } = submission;
  const now = useCurrentTime([retryDueAt]);
  if (retryDueAt === null || now > retryDueAt) return <ResultFooter />;
  const date = formatDate(retryDueAt, 'dateTime', language);
  return (
    <>
      <Notice message={t('classroom.result.retryGranted', { date })} />
      <ResultFooter
        action={{
          icon: RefreshCw,
          label: t('classroom.result.startRetry'),
          onPress: () => navigation.dispatch(StackActions.replace('ClassQuiz', { quizId })),
        }}
      />
    </>
  );
}
