import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import type { WeakestTopic } from '../../../../domain/insights/classInsights';
import { ErrorNotice, StatusFooter } from '../../../components/ui';
import { useTopicName } from '../../../hooks/topics/useTopicSummary';
import { useCreateDraftQuiz } from '../../../hooks/authoring/useCreateDraftQuiz';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { formatPercent } from '../../../i18n/format';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';

export function RevisitFooter({
  classId,
  topic,
}: {
  classId: string;
  topic: WeakestTopic;
}): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const createDraft = useCreateDraftQuiz();
  const getTopicName = useTopicName();
  const topicName = getTopicName(topic.id);
  const { lowStudentCount, gradedStudentCount } = topic;

  function getHint(): string {
    if (!isOnline) return t('common.needsConnection');
    return lowStudentCount > 0
      ? t('insights.revisit.lowCount', { lowStudentCount, gradedStudentCount })
      : t('insights.revisit.lowestTopic', { percent: formatPercent(topic.percent, language) });
  }

  async function draftQuiz(): Promise<void> {
    const title = t('insights.revisit.quizTitle', { topicName });
    const result = await createDraft.run({ classId, topicId: topic.id, title });
    if (result.ok) navigation.navigate('AiDraft', { quizId: result.value, shouldStart: true });
  }

  return (
    <>
      <ErrorNotice error={createDraft.error} />
      <StatusFooter
        status={t('insights.revisit.title', { topicName })}
        hint={getHint()}
        action={{
          label: t('insights.revisit.action'),
          icon: Sparkles,
          size: 'compact',
          disabled: !isOnline,
          isBusy: createDraft.isPending,
          onPress: draftQuiz,
        }}
      />
    </>
  );
}
