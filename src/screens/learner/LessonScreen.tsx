import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';

import { getMasteryPercent } from '../../../domain/practice/mastery';
import { createTopicRequest } from '../../../domain/practice/practiceQuiz';
import { getFamilyId, isTopicId, TOPIC_IDS, type TopicId } from '../../../domain/tajweed/syllabus';
import { HomeCard } from '../../components/home/HomeCard';
import { LessonContent } from '../../components/practice/LessonContent';
import { Button, Column, Row, Screen, Text } from '../../components/ui';
import { useStartPractice } from '../../hooks/practice/useStartPractice';
import { useCorrectionDownload } from '../../hooks/topics/useCorrectedTopics';
import { useTopic } from '../../hooks/topics/useTopic';
import { useTopicName } from '../../hooks/topics/useTopicSummary';
import { useProfile } from '../../hooks/useProfile';
import { formatPercent, joinDetails } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import type { RouteProps } from '../../navigation/routes';
import { SPACING } from '../../theme';
import { NotFoundScreen } from '../common/NotFoundScreen';

interface LessonProps {
  topicId: TopicId;
  onOpenLesson: (topicId: TopicId) => void;
}

function Lesson({ topicId, onOpenLesson }: LessonProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const topic = useTopic(topicId);
  const getTopicName = useTopicName();
  const { startQuiz, startFlashcards } = useStartPractice();
  const masteryPercent = getMasteryPercent(useProfile().data?.topicResults ?? {}, topicId);
  const familyId = getFamilyId(topicId);
  const nextTopicId = TOPIC_IDS[TOPIC_IDS.indexOf(topicId) + 1];
  const details = joinDetails(
    language === 'en' && topic.glossEn,
    masteryPercent !== null &&
      t('practice.lesson.mastery', { percent: formatPercent(masteryPercent, language) }),
  );
  return (
    <Screen
      title={getTopicName(topicId)}
      subtitle={getTopicName(familyId)}
      hero={
        <Column>
          <Text variant="display" color="goldText" align="center">
            {topic.vowelledNameAr}
          </Text>
          {details !== '' && (
            <Text color="onHeroMuted" align="center">
              {details}
            </Text>
          )}
        </Column>
      }
      heroOverlap={SPACING.xxl}
      initialChildCount={1}
      footer={
        <Row wrap gap="sm">
          <Button
            grow
            variant="secondary"
            icon={Layers}
            label={t('practice.lesson.flashcards')}
            // A deck of this topic alone would give its answer away.
            onPress={() => startFlashcards([familyId])}
          />
          <Button
            grow
            endIcon={ArrowRight}
            label={t('practice.lesson.quiz')}
            onPress={() => startQuiz(createTopicRequest(topicId))}
          />
        </Row>
      }
    >
      <LessonContent topic={topic} />
      {nextTopicId && (
        <HomeCard
          icon={BookOpen}
          title={t('practice.lesson.nextLesson')}
          subtitle={getTopicName(nextTopicId)}
          onPress={() => onOpenLesson(nextTopicId)}
        />
      )}
    </Screen>
  );
}

export function LessonScreen({ navigation, route }: RouteProps<'Lesson'>): ReactElement {
  const { topicId } = route.params;
  useCorrectionDownload();
  if (!isTopicId(topicId)) return <NotFoundScreen />;
  return (
    <Lesson
      topicId={topicId}
      onOpenLesson={(nextTopicId) => navigation.replace('Lesson', { topicId: nextTopicId })}
    />
  );
}
