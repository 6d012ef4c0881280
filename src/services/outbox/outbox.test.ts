import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { HOUR_MS } from '../../../domain/api/time';
import { createMemoryStorageDriver } from '../../../test/support/memoryStorageDriver';
import { AppError } from '../errors';
import { createRowStorage } from '../storage/rowStorage';
import { getReplacementKey, isUrgent, operationSchema } from './operations';
import { createOutbox } from './outbox';

const PRACTICE_DAY = { kind: 'practiceDay', day: '2027-01-08' };
const SUBMISSION = {
  kind: 'submission',
  attemptId: 'attempt',
  quizId: 'quiz',
  classId: 'class',
  quizTitle: 'Madd',
  submittedAt: 1,
  responses: { first: 'ikhfa' },
};

function changeLanguage(language) {
  return { kind: 'profileChange', changes: { language } };
}

function openOutbox(items = new Map()) {
  const driver = createMemoryStorageDriver(items);
  const send = vi.fn().mockResolvedValue(undefined);
  let isOnline = false;
  const outbox = createOutbox({
    rows: createRowStorage(driver),
    userId: 'user',
    operationSchema,
    getReplacementKey,
    isUrgent,
    isOnline: () => isOnline,
    send,
    onDelivered: async () => undefined,
    createId: () => crypto.randomUUID(),
    getNow: Date.now,
  });
  function goOnline() {
    isOnline = true;
    return outbox.flush();
  }
  return { outbox, items, driver, send, goOnline, getSent: () => send.mock.calls.flat() };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a row of format version 1 is delivered', async () => {
  const data = { id: 'entry', sequence: 1, createdAt: 1, refusal: null, operation: SUBMISSION };
  const row = ['shaddah/durable/user/outbox/entry', JSON.stringify({ version: 1, data })];
  const { goOnline, getSent } = openOutbox(new Map([row]));
  await goOnline();
  expect(getSent()).toEqual([SUBMISSION]);
});

test('an unreadable row is kept and does not block the others', async () => {
  const { outbox, items, goOnline } = openOutbox(new Map([['shaddah/durable/user/outbox/x', '{']]));
  await outbox.enqueue(SUBMISSION);
  await goOnline();
  expect([...items.values()]).toEqual(['{']);
});

test('an operation that could not be stored is reported and not sent', async () => {
  const { outbox, driver, goOnline, getSent } = openOutbox();
  vi.spyOn(driver, 'setItem').mockRejectedValue(new Error('Disk full'));
  await expect(outbox.enqueue(SUBMISSION)).rejects.toMatchObject({ code: 'storage' });
  await goOnline();
  expect([getSent(), outbox.getState()]).toEqual([[], []]);
});

test('a submission is sent before earlier practice', async () => {
  const { outbox, goOnline, getSent } = openOutbox();
  await outbox.enqueue(PRACTICE_DAY);
  await outbox.enqueue(SUBMISSION);
  await goOnline();
  expect(getSent()).toEqual([SUBMISSION, PRACTICE_DAY]);
});

test('a change replaces an earlier change of the same field', async () => {
  const { outbox, goOnline, getSent } = openOutbox();
  await outbox.enqueue(changeLanguage('ar'));
  await outbox.enqueue(changeLanguage('en'));
  await goOnline();
  expect(getSent()).toEqual([changeLanguage('en')]);
});

test("a change made during an earlier change's delivery is sent after it", async () => {
  const { outbox, send, goOnline, getSent } = openOutbox();
  send.mockImplementationOnce(() => outbox.enqueue(changeLanguage('en')));
  await outbox.enqueue(changeLanguage('ar'));
  await goOnline();
  expect(getSent()).toEqual([changeLanguage('ar'), changeLanguage('en')]);
});

test('a refused entry keeps its reason after a restart, and blocks nothing', async () => {
  const { outbox, items, send, goOnline } = openOutbox();
  send.mockRejectedValueOnce(new AppError('quiz_closed'));
  await outbox.enqueue(SUBMISSION);
  await outbox.enqueue(PRACTICE_DAY);
  await goOnline();
  const restarted = openOutbox(items);
  await restarted.goOnline();
  expect(restarted.outbox.getState()).toMatchObject([
    { operation: SUBMISSION, status: 'refused', error: 'quiz_closed' },
  ]);
});

test('pressing Retry twice sends a refused entry once more', async () => {
  const { outbox, send, goOnline, getSent } = openOutbox();
  send.mockRejectedValueOnce(new AppError('quiz_closed'));
  await outbox.enqueue(SUBMISSION);
  await goOnline();
  const [{ id }] = outbox.getState();
  await Promise.all([outbox.retry(id), outbox.retry(id)]);
  await outbox.flush();
  expect(getSent()).toEqual([SUBMISSION, SUBMISSION]);
});

test('a waiting entry cannot be discarded', async () => {
  const { outbox } = openOutbox();
  await outbox.enqueue(SUBMISSION);
  await outbox.discard(outbox.getState()[0].id);
  expect(outbox.getState()).toHaveLength(1);
});

test('an entry is still retried after a day of failures', async () => {
  const { outbox, items, send, goOnline } = openOutbox();
  send.mockRejectedValue(new AppError('timeout'));
  await outbox.enqueue(SUBMISSION);
  await goOnline();
  await vi.advanceTimersByTimeAsync(24 * HOUR_MS);
  expect(items.size).toBe(1);
  send.mockResolvedValue(undefined);
  await vi.advanceTimersToNextTimerAsync();
  expect(items.size).toBe(0);
});

test("two tabs keep each other's entries", async () => {
  const firstTab = openOutbox();
  const secondTab = openOutbox(firstTab.items);
  await Promise.all([firstTab.outbox.enqueue(SUBMISSION), secondTab.outbox.enqueue(PRACTICE_DAY)]);
  await firstTab.goOnline();
  expect(firstTab.getSent()).toEqual([SUBMISSION, PRACTICE_DAY]);
});
