import { getFamily, getTopic, type Topic } from '../../../content/topics';
import { isFamilyId, type TopicId, type TopicOrFamilyId } from '../../../domain/tajweed/syllabus';
import { useLocale } from '../../i18n/locale';
import { useCorrectedTopics } from './useCorrectedTopics';

function resolveTopic(correctedTopics: readonly Topic[], topicId: TopicId): Topic {
  return correctedTopics.find(({ id }) => id === topicId) ?? getTopic(topicId);
}

/** The published correction of a topic if there is one, else the bundled topic. */
export function useTopic(topicId: TopicId): Topic {
  return resolveTopic(useCorrectedTopics(), topicId);
}

/** Returns a function that names a topic or family in the interface language, with corrections. */
export function useTopicName(): (id: TopicOrFamilyId) => string {
  const correctedTopics = useCorrectedTopics();
  const { language } = useLocale();
  return (id) => {
    const { nameEn, nameAr } = isFamilyId(id) ? getFamily(id) : resolveTopic(correctedTopics, id);
    return language === 'ar' ? nameAr : nameEn;
  };
}
