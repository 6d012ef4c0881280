import { z } from 'zod/v3';

import { idSchema, timeSchema, topicIdSchema } from '../api/commonFields';
import { createSeededRandom, shuffleItems } from '../random';
import { expandTopicIds, isTopicId, type TopicId, type TopicOrFamilyId } from '../tajweed/syllabus';

/** A stored format. */
export const flashcardDeckSchema = z.object({
  /** Also the id of the deck's `flashcardSessions` document. */
  id: idSchema,
  /** As chosen, so it may name families. */
  topicIds: z.array(topicIdSchema),
  /** One card for each topic, in display order. */
  cardTopicIds: z.array(z.custom<TopicId>(isTopicId)),
  /** Whether each card marked so far was recalled without help. */
  marks: z.array(z.boolean()),
  endedAt: timeSchema.nullable(),
});

export type FlashcardDeck = z.infer<typeof flashcardDeckSchema>;

export function buildFlashcardDeck(
  id: string,
  topicIds: readonly TopicOrFamilyId[],
): FlashcardDeck {
  const cardTopicIds = shuffleItems(expandTopicIds(topicIds), createSeededRandom(id));
  return { id, topicIds: [...topicIds], cardTopicIds, marks: [], endedAt: null };
}

/** `undefined` once every card is marked. */
export function getCurrentCard({ cardTopicIds, marks }: FlashcardDeck): TopicId | undefined {
  return cardTopicIds[marks.length];
}

export function markCurrentCard(
  deck: FlashcardDeck,
  isRecalled: boolean,
  now: number,
): FlashcardDeck {
  const marks = [...deck.marks, isRecalled];
  return { ...deck, marks, endedAt: marks.length === deck.cardTopicIds.length ? now : null };
}

export function countWithoutHelp({ marks }: FlashcardDeck): number {
  return marks.filter(Boolean).length;
}

export function listMissedCards({ cardTopicIds, marks }: FlashcardDeck): TopicId[] {
  return cardTopicIds.filter((_, index) => marks[index] === false);
}
