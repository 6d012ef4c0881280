import { getFamily } from '../../../content/topics';
import { isFamilyId, type TopicOrFamilyId } from '../../../domain/tajweed/syllabus';
import { useLocale } from '../../i18n/locale';
import { useTopicName } from '../topics/useTopicSummary';

/** Like `useTopicName`, with a family's short name, which fits a column heading. */
export function useShortTopicName(): (id: TopicOrFamilyId) => string {
  const { language } = useLocale();
  const getTopicName = useTopicName();
  return (id) => (isFamilyId(id) ? getFamily(id).shortName[language] : getTopicName(id));
}
