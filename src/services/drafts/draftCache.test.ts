import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { cacheDraftDelivery, getDraftQueryKeys } from './draftCache';

test('discarded changes mark the cached quiz as deleted', () => {
  const queryClient = new QueryClient();
  const changes = { creation: { classId: 'class', authorId: 'teacher', createdAt: 1 } };
  cacheDraftDelivery(queryClient, { kind: 'draftChanges', quizId: 'quiz', changes }, 'discarded');
  expect(queryClient.getQueryData(getDraftQueryKeys('quiz').quiz)).toMatchObject({ value: null });
});
