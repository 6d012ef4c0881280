import { getTopic, type Topic } from '../../../content/topics';
import type { TopicId } from '../../../domain/tajweed/syllabus';
import { useCorrectedTopics } from './useCorrectedTopics';

/** The published correction of a topic if there is one, else the bundled topic. */
export function useTopic(topicId: TopicId): Topic {
  return useCorrectedTopics().find(({ id }) => id === topicId) ?? getTopic(topicId);
}
