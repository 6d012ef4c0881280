import type { OrderedQuestion } from './draftChanges';

/** Bounds the size of one virtualized list item. */
const MAX_SECTION_ROW_COUNT = 10;

export interface ReviewSection {
  /** The question's id, for the expanded section. */
  id: string;
  /** An expanded section has exactly one question. */
  isExpanded: boolean;
  questions: OrderedQuestion[];
}

/** The first pending question after `previousId`, wrapping around to the start. */
export function findNextPending(
  questions: readonly OrderedQuestion[],
  previousId: string | undefined,
): OrderedQuestion | undefined {
  const startIndex = questions.findIndex(({ id }) => id === previousId) + 1;
  return [...questions.slice(startIndex), ...questions].find(
    ({ reviewState }) => reviewState === 'pending',
  );
}

/**
 * Groups consecutive collapsed questions, around the one with `expandedId`. Sections start at fixed
 * indexes, so that expanding another question leaves most of them unchanged.
 */
export function buildReviewSections(
  questions: readonly OrderedQuestion[],
  expandedId: string | undefined,
): ReviewSection[] {
  const sections: ReviewSection[] = [];
  const expandedIndex = questions.findIndex(({ id }) => id === expandedId);
  for (const [index, question] of questions.entries()) {
    const isExpanded = question.id === expandedId;
    const blockIndex = Math.floor(index / MAX_SECTION_ROW_COUNT);
    const id = isExpanded
      ? question.id
      : `${blockIndex}/${index < expandedIndex ? 'before' : 'after'}`;
    const last = sections.at(-1);
    if (last?.id === id) {
      last.questions.push(question);
    } else {
      sections.push({ id, isExpanded, questions: [question] });
    }
  }
  return sections;
}
