import { getFamily } from '../../../content/topics/families';
import { TOPIC_SUMMARIES } from '../../../content/topics/generated/topicSummaries';
import type { Topic } from '../../../content/topics/topic';
import { toTopicSummary, type TopicSummary } from '../../../content/topics/topicSummary';
import type { Language } from '../../../domain/language';
import {
  isFamilyId,
  isTopicOrFamilyId,
  type TopicId,
  type TopicOrFamilyId,
} from '../../../domain/tajweed/syllabus';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { useCorrectedTopics } from './useCorrectedTopics';

function resolveSummary(correctedTopics: readonly Topic[], topicId: TopicId): TopicSummary {
  const correctedTopic = correctedTopics.find(({ id }) => id === topicId);
  return correctedTopic ? toTopicSummary(correctedTopic) : TOPIC_SUMMARIES[topicId];
}

/** Includes published corrections. Unlike `useTopic`, it is small enough for the first web chunk. */
export function useTopicSummary(topicId: TopicId): TopicSummary {
  return resolveSummary(useCorrectedTopics(), topicId);
}

/** Returns a function that names a topic or family, with corrections. */
export function useTopicName(languageOverride?: Language): (id: TopicOrFamilyId) => string {
  const { t } = useTranslation();
  const correctedTopics = useCorrectedTopics();
  const locale = useLocale();
  const language = languageOverride ?? locale.language;
  return (id) => {
    // A server document can hold an id from a later release.
    if (!isTopicOrFamilyId(id)) return t('common.unknownTopic');
    const { nameEn, nameAr } = isFamilyId(id) ? getFamily(id) : resolveSummary(correctedTopics, id);
    return language === 'ar' ? nameAr : nameEn;
  };
}
