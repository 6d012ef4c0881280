import type { ReviewDocument } from '../account/documents';
import { isTopicId } from '../tajweed/syllabus';

export type Review = Omit<ReviewDocument, 'schemaVersion' | 'syncedAt'>;

/** The document id. A learner has at most one review of each kind for a topic. */
export function getReviewId({ kind, topicId }: Pick<Review, 'kind' | 'topicId'>): string {
  return `${kind}_${topicId}`;
}

/** Keeps the latest review for each id. On equal `reviewedAt`, the later in `reviews` wins. */
export function mergeReviews<Item extends Review>(reviews: readonly Item[]): Item[] {
  const oldestFirst = [...reviews].sort((first, second) => first.reviewedAt - second.reviewedAt);
  return [...new Map(oldestFirst.map((review) => [getReviewId(review), review])).values()];
}

/** Most overdue first. Omits the topics that only a later release has. */
export function listDueReviews(
  reviews: readonly Review[],
  kind: Review['kind'],
  today: string,
): Review[] {
  return reviews
    .filter((review) => review.kind === kind && review.dueDay <= today)
    .filter((review) => isTopicId(review.topicId))
    .sort((first, second) => Date.parse(first.dueDay) - Date.parse(second.dueDay));
}
