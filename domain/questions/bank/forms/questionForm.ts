import type { WrittenQuestion } from '../../../../content/questions/writtenQuestion';
import type { Localized } from '../../../language';
import type { RandomSource } from '../../../random';
import type { TopicId } from '../../../tajweed/syllabus';
import type { AyahQuote, Difficulty } from '../../question';
import type { Occurrence } from '../occurrence';
import { buildLocalized } from '../wording';

type WithoutIdentity<Question> = Question extends unknown
  ? Omit<Question, 'id' | 'topicId' | 'difficulty'>
  : never;

/** Generated questions have the same bilingual shape as written ones. */
export type QuestionBody = WithoutIdentity<WrittenQuestion>;

export interface QuestionForm {
  /** Part of every question id: never rename one. */
  id: string;
  /** The rules whose occurrences serve as counter-examples when `topicId` is tested. */
  listCounterTopics(topicId: TopicId): TopicId[];
  /** `undefined` if the form does not suit the topic. */
  getDifficulty(topicId: TopicId): Difficulty | undefined;
  /**
   * `undefined` if the question would be unclear. In a counter-example, `topicId` differs from the
   * occurrence's own topic.
   */
  buildBody(
    occurrence: Occurrence,
    topicId: TopicId,
    random: RandomSource,
  ): QuestionBody | undefined;
}

export const MIN_DISTRACTOR_COUNT = 2;
export const MAX_DISTRACTOR_COUNT = 3;

/** A mark in the script reveals these rules, so recognising one is always an easy question. */
const REVEALED_TOPIC_IDS: readonly TopicId[] = [
  'izhar-halqi',
  'izhar-mutlaq',
  'iqlab',
  'izhar-shafawi',
  'lam-qamariyyah',
  'lam-shamsiyyah',
  'saktah',
];

export function rateRecognition(topicId: TopicId, difficulty: Difficulty): Difficulty {
  return REVEALED_TOPIC_IDS.includes(topicId) ? 'easy' : difficulty;
}

export function quoteOccurrence({ analysis, finding }: Occurrence): AyahQuote {
  return { ref: analysis.ref, words: finding.words };
}

/** Takes the first distractors of `candidates`. Returns `undefined` if there are too few. */
export function buildMultipleChoice(
  fields: { prompt: Localized; ayah: AyahQuote; explanation: Localized; answer: Localized },
  candidates: readonly Localized[],
  minDistractorCount: number = MIN_DISTRACTOR_COUNT,
): QuestionBody | undefined {
  if (candidates.length < minDistractorCount) return undefined;
  const distractors = buildLocalized((language) =>
    candidates.slice(0, MAX_DISTRACTOR_COUNT).map((candidate) => candidate[language]),
  );
  return { type: 'mcq', ...fields, distractors };
}
