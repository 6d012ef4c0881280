import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { fsrs, Rating, S_MIN } from 'ts-fsrs';
import { z } from 'zod/v3';

import { shiftDay, toLocalDay } from './days';
import { getReviewId, type Review } from './reviews';

export interface Recall extends Pick<Review, 'kind' | 'topicId' | 'questionId'> {
  isRecalled: boolean;
}

const MAX_INTERVAL_DAYS = 365;

// Reviews are due by the day, so FSRS's same-day learning steps are off.
const scheduler = fsrs({ enable_short_term: false, maximum_interval: MAX_INTERVAL_DAYS });

/** ts-fsrs throws below these minimums. An invalid stored state restarts as a new item. */
const memoryStateSchema = z.object({
  stability: z.number().min(S_MIN),
  difficulty: z.number().min(1),
});

/**
 * The review to store after `recall`, or `null` to leave `reviews` unchanged. A rule enters the
 * schedule only when it is missed, and a success before the due day does not postpone a review.
 */
export function scheduleReview(
  reviews: readonly Review[],
  { isRecalled, ...item }: Recall,
  now: number,
): Review | null {
  const today = toLocalDay(now);
  const previous = reviews.find((review) => getReviewId(review) === getReviewId(item));
  const isDue = previous ? previous.dueDay <= today : item.kind === 'card';
  if (isRecalled && !isDue) return null;

  // Another device's clock may be ahead, and the server denies an older `reviewedAt`.
  const reviewedAt = Math.max(now, (previous?.reviewedAt ?? 0) + 1);
  const elapsedDays = previous ? differenceInCalendarDays(reviewedAt, previous.reviewedAt) : 0;
  const { stability, difficulty } = scheduler.next_state(
    memoryStateSchema.safeParse(previous?.schedule).data ?? null,
    elapsedDays,
    isRecalled ? Rating.Good : Rating.Again,
  );
  const dueDay = shiftDay(today, scheduler.next_interval(stability, elapsedDays));
  return { ...item, schedule: { stability, difficulty }, dueDay, reviewedAt };
}
