import type { Language } from '../../domain/language';
import { coreQuranText } from '../../domain/quran/quranText';
import { isFamilyId, type TopicId, type TopicOrFamilyId } from '../../domain/tajweed/syllabus';
import { getFamily } from './families';
import type { Topic, TopicData } from './topic';
import { TOPIC_DATA } from './topicData';

export { FAMILIES, getFamily } from './families';
export type { Family, Topic, TopicData } from './topic';

function addExampleText(topic: TopicData): Topic {
  const { ref } = topic.examples[0];
  const exampleAr = coreQuranText.getAyahText(ref);
  if (!exampleAr) throw new Error(`Ayah ${ref} is not in coreQuranText: run npm run generate`);
  return { ...topic, exampleAr };
}

/** Every topic in teaching order. */
export const TOPICS: readonly Topic[] = TOPIC_DATA.map(addExampleText);

const TOPIC_BY_ID = new Map(TOPICS.map((topic) => [topic.id, topic]));

export function getTopic(id: TopicId): Topic {
  const topic = TOPIC_BY_ID.get(id);
  if (!topic) throw new Error(`Unknown topic id: ${id}`);
  return topic;
}

export function getTopicOrFamilyName(id: TopicOrFamilyId, language: Language): string {
  const { nameEn, nameAr } = isFamilyId(id) ? getFamily(id) : getTopic(id);
  return language === 'ar' ? nameAr : nameEn;
}
