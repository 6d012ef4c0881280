import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { cacheMarksDelivery, getMarksQueryKey } from './marksCache';

const CHANGES = [{ userId: 'student', attempt: 1, marks: { q1: true } }];

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Starts a fetch, which reads the server's marks at once and resolves later. */
function observeMarks(initialData) {
  const queryClient = new QueryClient();
  const fetchMarks = vi.fn().mockResolvedValue({ value: [] });
  const observer = new QueryObserver(queryClient, {
    queryKey: getMarksQueryKey('quiz', null),
    queryFn: fetchMarks,
    initialData,
  });
  const listener = vi.fn();
  onTestFinished(observer.subscribe(listener));
  listener.mockClear();

  return {
    fetchMarks,
    deliverChanges() {
      fetchMarks.mockResolvedValue({ value: CHANGES });
      cacheMarksDelivery(queryClient, { kind: 'markChanges', quizId: 'quiz', changes: CHANGES });
    },
    listObservedValues: () => listener.mock.calls.map(([result]) => result.data?.value),
  };
}

test.each([
  ['a first fetch', undefined],
  ['a refetch', { value: [] }],
])('%s that read before a delivery never hides the delivered mark', async (_name, initialData) => {
  const { deliverChanges, listObservedValues } = observeMarks(initialData);

  deliverChanges();
  await flushPromises();

  expect(listObservedValues()).not.toContainEqual([]);
  expect(listObservedValues().at(-1)).toEqual(CHANGES);
});

test('a delivery with no running fetch causes no refetch', async () => {
  const { fetchMarks, deliverChanges } = observeMarks(undefined);
  await flushPromises();

  deliverChanges();
  await flushPromises();

  expect(fetchMarks).toHaveBeenCalledOnce();
});
