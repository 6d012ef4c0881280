import { useNavigation, useRoute } from '@react-navigation/native';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { countMastered } from '../../../domain/practice/mastery';
import { TOPIC_IDS } from '../../../domain/tajweed/syllabus';
import { HomeCard } from '../../components/home/HomeCard';
import { Column, ProgressBar, Screen, Text } from '../../components/ui';
import { useCorrectionDownload } from '../../hooks/topics/useCorrectedTopics';
import { useProfile } from '../../hooks/useProfile';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/useTranslation';
import { SPACING } from '../../theme';
import { FlashcardsCard } from './home/FlashcardsCard';
import { RecentAttempts } from './practice/RecentAttempts';
import { SyllabusPath } from './practice/SyllabusPath';
import { TodaysReview } from './practice/TodaysReview';
import { UnfinishedQuizCard } from './practice/UnfinishedQuizCard';

/** The Practice tab, and the Syllabus route by which a guest reaches the same practice. */
export function PracticeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = useRoute().name === 'Practice';
  const isGuest = useSession().account === null;
  const topicResults = useProfile().data?.topicResults;
  const masteredCount = countMastered(topicResults ?? {}, TOPIC_IDS);
  const total = TOPIC_IDS.length;
  const summary = isGuest
    ? t('practice.path.guestSummary', { total })
    : t('practice.path.masteredTopics', { masteredCount, total });
  useCorrectionDownload();

  return (
    <Screen
      leading={isTab ? 'none' : 'back'}
      title={t('common.tabs.Practice')}
      hero={
        <Column gap="xs">
          <Text color="onHeroAccent" align={isTab ? 'start' : 'center'}>
            {summary}
          </Text>
          {!isGuest && <ProgressBar isOnHero label={summary} value={masteredCount} total={total} />}
        </Column>
      }
      heroOverlap={SPACING.xxl}
    >
      <UnfinishedQuizCard />
      {!isGuest && <TodaysReview />}
      <HomeCard
        icon={ListChecks}
        title={t('practice.selfQuiz')}
        subtitle={t('practice.selfQuizHint')}
        onPress={() => navigation.navigate('SelfQuizSetup')}
      />
      <FlashcardsCard />
      <HomeCard
        icon={BookOpenText}
        title={t('practice.passage.title')}
        subtitle={t('practice.passage.hint')}
        onPress={() => navigation.navigate('PassagePicker')}
      />
      <SyllabusPath isGuest={isGuest} topicResults={topicResults} />
      {!isGuest && <RecentAttempts />}
    </Screen>
  );
}
