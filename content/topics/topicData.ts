import type { TopicData } from './topic';

/** Every topic in teaching order. Importable without the generated Qur'an text. */
export const TOPIC_DATA: readonly TopicData[] = [];
