import type { ReactElement } from 'react';

import { getTopicOrFamilyName } from '../../../content/topics';
import { getFamilyId, type TopicOrFamilyId } from '../../../domain/tajweed/syllabus';
import { useLocale } from '../../i18n/locale';
import { useColors } from '../../theme';
import { Badge } from '../ui';

/** A topic's or family's name in the family's color. */
export function TopicBadge({ topicId }: { topicId: TopicOrFamilyId }): ReactElement {
  const colors = useColors();
  const { language } = useLocale();
  return (
    <Badge
      tone={colors.families[getFamilyId(topicId)]}
      label={getTopicOrFamilyName(topicId, language)}
    />
  );
}
