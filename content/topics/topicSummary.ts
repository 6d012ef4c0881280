import type { AyahQuote } from '../../domain/questions/question';
import type { Topic } from './topic';

export interface TopicSummary extends Pick<
  Topic,
  'id' | 'nameEn' | 'nameAr' | 'summary' | 'exampleAr'
> {
  /** The ayah whose text is `exampleAr`. */
  example: AyahQuote;
}

export function toTopicSummary(topic: Topic): TopicSummary {
  const { id, nameEn, nameAr, summary, exampleAr, examples } = topic;
  return { id, nameEn, nameAr, summary, exampleAr, example: examples[0] };
}
