import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactElement } from 'react';

import { SELF_QUIZ_COUNTS } from '../../../domain/practice/practiceQuiz';
import { expandTopicIds, isTopicOrFamilyId } from '../../../domain/tajweed/syllabus';
import { QuestionCountCard } from '../../components/practice/QuestionCountCard';
import { Notice, Screen, StatusFooter } from '../../components/ui';
import { useAvailableQuestionCount } from '../../hooks/practice/useAvailableQuestionCount';
import { useStartPractice } from '../../hooks/practice/useStartPractice';
import { useTranslation } from '../../i18n/useTranslation';
import type { RouteProps } from '../../navigation/routes';
import { TopicPicker } from './practice/TopicPicker';

export function SelfQuizSetupScreen({ route }: RouteProps<'SelfQuizSetup'>): ReactElement {
  const { t } = useTranslation();
  const { startQuiz } = useStartPractice('replace');
  const [topicIds, setTopicIds] = useState([route.params?.topicId].filter(isTopicOrFamilyId));
  const [requestedCount, setRequestedCount] = useState<number>(SELF_QUIZ_COUNTS.default);
  const availableCount = useAvailableQuestionCount(topicIds, requestedCount);
  const count = availableCount ?? requestedCount;
  const topicCount = expandTopicIds(topicIds).length;
  return (
    <Screen
      title={t('practice.selfQuiz')}
      footer={
        <>
          {availableCount !== null && <Notice message={t('practice.setup.shortfall', { count })} />}
          <StatusFooter
            status={
              topicCount > 0
                ? t('practice.topicCount', { count: topicCount })
                : t('practice.setup.noTopic')
            }
            hint={t('quiz.questionCount', { count })}
            action={{
              label: t('practice.setup.start'),
              endIcon: ArrowRight,
              disabled: topicCount === 0,
              onPress: () => startQuiz({ kind: 'self', topicIds, count }),
            }}
          />
        </>
      }
    >
      <QuestionCountCard value={requestedCount} onChange={setRequestedCount} />
      <TopicPicker selection={topicIds} onChange={setTopicIds} />
    </Screen>
  );
}
