import type { OrderedQuestion } from './draftChanges';

/** Bounds the size of one virtualized list item. */
const MAX_SECTION_ROW_COUNT = 10;

export interface ReviewSection {
  /** The id of the first question. */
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

/** Groups consecutive collapsed questions, around the one with `expandedId`. */
export function buildReviewSections(
  questions: readonly OrderedQuestion[],
  expandedId: string | undefined,
): ReviewSection[] {
  const sections: ReviewSection[] = [];
  for (const question of questions) {
    const isExpanded = question.id === expandedId;
    const last = sections.at(-1);
    if (last && !last.isExpanded && !isExpanded && last.questions.length < MAX_SECTION_ROW_COUNT) {
      last.questions.push(question);
    } else {
      sections.push({ id: question.id, isExpanded, questions: [question] });
    }
  }
  return sections;
}
