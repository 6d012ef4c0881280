import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MINUTE_MS } from '../../../domain/api/time';
import { createMemoryStorageDriver } from '../../../test/support/memoryStorageDriver';
import { AppError } from '../errors';
import { getReplacementKey, isUrgent, operationSchema } from '../outbox/operations';
import { createOutbox } from '../outbox/outbox';
import { createRowStorage } from '../storage/rowStorage';
import { enqueueMarkChanges, findMarksEntry, flushMarkChanges } from './marksQueue';

const LATENCY_MS = 1000;

function createQueue() {
  const serverMarks = {};
  const send = vi.fn(async ({ changes }) => {
    await new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
    Object.assign(serverMarks, changes[0].marks);
  });
  const outbox = createOutbox({
    rows: createRowStorage(createMemoryStorageDriver(new Map())),
    userId: 'teacher',
    operationSchema,
    getReplacementKey,
    isUrgent,
    isOnline: () => true,
    send,
    onDelivered: async () => undefined,
    createId: () => crypto.randomUUID(),
    getNow: Date.now,
  });
  function saveMarks(marks) {
    return enqueueMarkChanges(outbox, 'quiz', [{ userId: 'amina', attempt: 1, marks }]);
  }
  return { outbox, send, serverMarks, saveMarks };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('marks are readable before they are stored', () => {
  const { outbox, saveMarks } = createQueue();
  void saveMarks({ q1: true });
  void saveMarks({ q2: false });
  const [change] = findMarksEntry(outbox.getState(), 'quiz').operation.changes;
  expect(change.marks).toEqual({ q1: true, q2: false });
});

test('a mark made during a save is sent after it', async () => {
  const { serverMarks, saveMarks } = createQueue();
  await saveMarks({ q1: true });
  await vi.advanceTimersByTimeAsync(LATENCY_MS / 2);
  await saveMarks({ q1: false });
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(serverMarks).toEqual({ q1: false });
});

test('a failed save is retried without undoing a later mark', async () => {
  const { send, serverMarks, saveMarks } = createQueue();
  send.mockRejectedValueOnce(new AppError('unavailable'));
  await saveMarks({ q1: true, q2: true });
  await vi.advanceTimersByTimeAsync(1);
  await saveMarks({ q1: false });
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(serverMarks).toEqual({ q1: false, q2: true });
});

test('a flush resolves only once the server has a mark that was just made', async () => {
  const { outbox, serverMarks, saveMarks } = createQueue();
  void saveMarks({ q1: true });
  const marksAtFlush = flushMarkChanges(outbox, 'quiz').then(() => ({ ...serverMarks }));
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(await marksAtFlush).toEqual({ q1: true });
});

test.each(['unavailable', 'class_archived'])(
  'a flush rejects when a save fails with %s',
  async (code) => {
    const { outbox, send, saveMarks } = createQueue();
    send.mockRejectedValue(new AppError(code));
    await saveMarks({ q1: true });
    await expect(flushMarkChanges(outbox, 'quiz')).rejects.toMatchObject({ code });
  },
);
