import type { ReactElement } from 'react';

import { getFamilyId, type TopicOrFamilyId } from '../../../domain/tajweed/syllabus';
import { useTopicName } from '../../hooks/topics/useTopicSummary';
import { useColors } from '../../theme';
import { Badge } from '../ui';

/** A topic's or family's name in the family's color. */
export function TopicBadge({ topicId }: { topicId: TopicOrFamilyId }): ReactElement {
  const colors = useColors();
  const getTopicName = useTopicName();
  return <Badge tone={colors.families[getFamilyId(topicId)]} label={getTopicName(topicId)} />;
}
