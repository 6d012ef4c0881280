import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfHour } from 'date-fns/startOfHour';

import type { QuizDocument } from '../classroom/documents';
import { getEffectiveQuizState } from '../classroom/quizState';

/** Keeps the local time of day, also across a daylight saving change. */
export function extendDeadline(deadline: number, dayCount: number): number {
  return addDays(deadline, dayCount).getTime();
}

/** `dueAt` while it is in the future; otherwise tomorrow, at its time of day or at this hour. */
export function suggestDeadline(dueAt: number | null, now: number): number {
  if (dueAt !== null && dueAt > now) return dueAt;
  const baseTime = dueAt ?? startOfHour(now).getTime();
  return extendDeadline(baseTime, differenceInCalendarDays(now, baseTime) + 1);
}

/** A deadline for one student that is later than the closing time of `quiz`. */
export function suggestExtension(
  quiz: Pick<QuizDocument, 'state' | 'dueAt' | 'closesAt'>,
  now: number,
): number {
  const deadline = suggestDeadline(quiz.dueAt, now);
  return getEffectiveQuizState(quiz, now) === 'closed' ? deadline : extendDeadline(deadline, 1);
}
