import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DAY_MS } from '../api/time';
import { admitFirstAttempt, admitSubmission, buildAnswers } from './admission';

const QUIZ = {
  state: 'published',
  publishedAt: 100,
  closesAt: 500,
  latestDueAt: 500,
  firstReleasedAt: null,
};

function admitWork({ quiz = {}, stampedAt = 400, now = 600, retryDueAt = null }) {
  return admitSubmission({ quiz: { ...QUIZ, ...quiz }, stampedAt, now, retryDueAt });
}

describe('admitSubmission', () => {
  const KEYS_OUT = { firstReleasedAt: 300 };

  it.each([
    ['on time with keys out', { quiz: KEYS_OUT, now: 400 }, false, null],
    ['after the due time', {}, true, null],
    ['after the due time with keys out', { quiz: KEYS_OUT }, true, 'keys_released'],
    ['eight days late', { now: 500 + 8 * DAY_MS }, true, 'too_late'],
    ['stamped before an early close', { quiz: { state: 'closed', closesAt: 450 } }, true, null],
    [
      'stamped after an early close',
      { quiz: { state: 'closed', closesAt: 300 } },
      true,
      'closed_by_teacher',
    ],
    ['as a retry with keys out', { quiz: KEYS_OUT, stampedAt: 550, retryDueAt: 560 }, true, null],
  ])('stores work that arrives %s', (_, arrival, arrivedLate, held) => {
    expect(admitWork(arrival)).toMatchObject({ arrivedLate, held });
  });

  it.each([{ stampedAt: 501 }, { stampedAt: 561, retryDueAt: 560 }])('refuses %j', (arrival) => {
    expect(admitWork(arrival)).toBeNull();
  });

  it("accepts work during the open period whatever the device's clock says", () => {
    fc.assert(
      fc.property(fc.nat(), fc.integer({ min: 100, max: 500 }), (stampedAt, now) => {
        const { submittedAt, held } = admitWork({ stampedAt, now });
        return held === null && submittedAt >= 100 && submittedAt <= now;
      }),
      { seed: 1 },
    );
  });
});

describe('admitFirstAttempt', () => {
  it('counts work inside an extension as on time, also with keys out', () => {
    const arrival = { quiz: { ...QUIZ, firstReleasedAt: 550 }, stampedAt: 600, now: 600 };
    expect(admitFirstAttempt(arrival, 700)).toMatchObject({ arrivedLate: false, held: null });
  });

  it('refuses work stamped after the extension', () => {
    expect(admitFirstAttempt({ quiz: QUIZ, stampedAt: 701, now: 701 }, 700)).toBeNull();
  });

  it('ignores an extension that ends before the quiz closes', () => {
    const arrival = { quiz: QUIZ, stampedAt: 200, now: 400 };
    expect(admitFirstAttempt(arrival, 300)).toMatchObject({ arrivedLate: false });
  });

  it('holds work stamped between an expired extension and the due time of a closed quiz', () => {
    const arrival = { quiz: { ...QUIZ, state: 'closed', closesAt: 200 }, stampedAt: 400, now: 400 };
    expect(admitFirstAttempt(arrival, 300)).toMatchObject({ held: 'closed_by_teacher' });
  });
});

describe('buildAnswers', () => {
  const questions = [{ id: 'q1', type: 'mcq' }];

  it('refuses an unknown question', () => {
    expect(() => buildAnswers(questions, { q2: 'Izhar' })).toThrow('Unknown question q2');
  });

  it('refuses a list for a single-choice question', () => {
    expect(() => buildAnswers(questions, { q1: ['Izhar', 'Ikhfa'] })).toThrow('does not fit mcq');
  });
});
