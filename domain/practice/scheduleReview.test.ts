import { expect, test } from 'vitest';
import { DAY_MS } from '../api/time';
import { mergeReviews } from './reviews';
import { scheduleReview } from './scheduleReview';

const MISS = { kind: 'mistake', topicId: 'iqlab', questionId: 'iqlab-01', isRecalled: false };
const SUCCESS = { ...MISS, questionId: null, isRecalled: true };
const TODAY = '2027-01-08';

function scheduleOnDay(day, recall, previous) {
  return scheduleReview(previous ? [previous] : [], recall, new Date(`${day}T20:00`).getTime());
}

/** A miss, then `successCount` successes, each on its due day. */
function listSuccessiveReviews(successCount) {
  const reviews = [scheduleOnDay(TODAY, MISS)];
  while (reviews.length <= successCount) {
    const previous = reviews.at(-1);
    reviews.push(scheduleOnDay(previous.dueDay, SUCCESS, previous));
  }
  return reviews;
}

function countDaysBetween(earlier, later) {
  return (Date.parse(later.dueDay) - Date.parse(earlier.dueDay)) / DAY_MS;
}

test('a missed rule is due the next day', () => {
  expect(scheduleOnDay(TODAY, MISS)).toMatchObject({
    dueDay: '2027-01-09',
    questionId: 'iqlab-01',
  });
});

test('a rule that was never missed is not scheduled', () => {
  expect(scheduleOnDay(TODAY, SUCCESS)).toBeNull();
});

test('a known flashcard returns later than one that needed help', () => {
  const missed = scheduleOnDay(TODAY, { ...MISS, kind: 'card' });
  const known = scheduleOnDay(TODAY, { ...SUCCESS, kind: 'card' });
  expect(countDaysBetween(missed, known)).toBeGreaterThan(0);
});

test('a success before the due day does not postpone the review', () => {
  expect(scheduleOnDay(TODAY, SUCCESS, scheduleOnDay(TODAY, MISS))).toBeNull();
});

test('each success lengthens the interval', () => {
  const [first, second, third] = listSuccessiveReviews(2);
  expect(countDaysBetween(second, third)).toBeGreaterThan(countDaysBetween(first, second));
});

test('the interval is at most a year', () => {
  const [previous, last] = listSuccessiveReviews(20).slice(-2);
  expect(countDaysBetween(previous, last)).toBe(365);
});

test('a well-known rule that is missed returns within a week', () => {
  const matureReview = listSuccessiveReviews(6).at(-1);
  const missed = scheduleOnDay(matureReview.dueDay, MISS, matureReview);
  expect(countDaysBetween(matureReview, missed)).toBeLessThanOrEqual(7);
});

test('a review supersedes one from a device whose clock is ahead', () => {
  const futureReview = scheduleOnDay('2027-03-01', MISS);
  const review = scheduleOnDay(TODAY, MISS, futureReview);
  expect(mergeReviews([review, futureReview])).toEqual([review]);
});

test('an invalid stored schedule restarts as a new item', () => {
  const invalid = { ...scheduleOnDay(TODAY, MISS), schedule: { stability: -1, difficulty: null } };
  expect(scheduleOnDay(TODAY, MISS, invalid).schedule).toEqual(scheduleOnDay(TODAY, MISS).schedule);
});
