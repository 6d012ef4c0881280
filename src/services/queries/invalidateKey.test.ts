import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test } from 'vitest';
import { invalidateKey } from './invalidateKey';

test('a query invalidated during its first fetch ends with the written value', async () => {
  const queryClient = new QueryClient();
  let serverValue = 'old';
  const observer = new QueryObserver(queryClient, {
    queryKey: ['marks'],
    queryFn: async () => serverValue,
  });
  onTestFinished(observer.subscribe(() => {}));

  serverValue = 'new';
  await invalidateKey(queryClient, ['marks']);

  expect(queryClient.getQueryData(['marks'])).toBe('new');
});
