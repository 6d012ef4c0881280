import type { NextPractice } from '../../../domain/practice/nextPractice';
import type { PracticeQuiz, QuizRequest } from '../../../domain/practice/practiceQuiz';
import type { Passage } from '../../../domain/quran/passage';
import { getSurahName } from '../../../domain/quran/surahs';
import { expandTopicIds, type TopicOrFamilyId } from '../../../domain/tajweed/syllabus';
import { formatList, joinDetails } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { useTopicName } from '../topics/useTopicSummary';

const MAX_NAMED_TOPIC_COUNT = 2;

export interface PracticeLabels {
  formatTopics: (topicIds: readonly TopicOrFamilyId[]) => string;
  formatPassage: (passage: Passage) => string;
  formatQuiz: (request: QuizRequest) => string;
  formatQuizPosition: (quiz: PracticeQuiz) => string;
  formatPractice: (practice: NextPractice) => string;
}

export function usePracticeLabels(): PracticeLabels {
  const { t } = useTranslation();
  const { language } = useLocale();
  const getTopicName = useTopicName();

  function formatTopics(topicIds: readonly TopicOrFamilyId[]): string {
    return topicIds.length <= MAX_NAMED_TOPIC_COUNT
      ? formatList(topicIds.map(getTopicName), language)
      : t('practice.topicCount', { count: expandTopicIds(topicIds).length });
  }

  function formatPassage({ kind, number }: Passage): string {
    return kind === 'surah'
      ? t('practice.passage.surahName', { name: getSurahName(number, language) })
      : t('practice.passage.juzName', { number });
  }

  function formatQuiz(request: QuizRequest): string {
    if (request.kind === 'self') return formatTopics(request.topicIds);
    if (request.kind === 'passage') return formatPassage(request.passage);
    return t(`practice.quizKinds.${request.kind}`);
  }

  function formatQuizPosition({ questionIndex, questionIds }: PracticeQuiz): string {
    return t('quiz.questionPosition', { number: questionIndex + 1, total: questionIds.length });
  }

  function formatPractice(practice: NextPractice): string {
    switch (practice.kind) {
      case 'unfinishedQuiz':
        return joinDetails(formatQuiz(practice.quiz.request), formatQuizPosition(practice.quiz));
      case 'dueMistakes':
        return t('practice.review.ruleCount', { count: practice.mistakes.length });
      case 'dueCards':
        return t('practice.review.cardCount', { count: practice.topicIds.length });
      case 'nextTopic':
        return t('practice.nextTopic', { name: getTopicName(practice.topicId) });
    }
  }

  return { formatTopics, formatPassage, formatQuiz, formatQuizPosition, formatPractice };
}
