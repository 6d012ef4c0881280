import { useDeferredValue, useMemo } from 'react';

import { countAvailableQuestions } from '../../../domain/questions/bank';
import type { TopicOrFamilyId } from '../../../domain/tajweed/syllabus';
import { useQuestionBank } from '../topics/useQuestionBank';

/**
 * How many questions `topicIds` can supply, or `null` unless that is fewer than `requestedCount`.
 * Counting builds a quiz, so it runs after the tap that changed the choice is painted.
 */
export function useAvailableQuestionCount(
  topicIds: readonly TopicOrFamilyId[],
  requestedCount: number,
): number | null {
  const bank = useQuestionBank();
  const deferredTopicIds = useDeferredValue(topicIds);
  const count = useDeferredValue(requestedCount);
  return useMemo(() => {
    if (deferredTopicIds.length === 0) return null;
    const availableCount = countAvailableQuestions(bank, { topicIds: deferredTopicIds, count });
    return availableCount < count ? availableCount : null;
  }, [bank, deferredTopicIds, count]);
}
