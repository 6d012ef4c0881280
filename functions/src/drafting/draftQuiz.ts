import type { DraftQuizResult } from '../../../domain/api/quizEndpoints';
import { spendAiQuota } from './aiQuota';
import type { CallContext } from '../core/context';
import { readModelSettings } from './modelSettings';
import type { DraftQuizRequest, QuizDrafter } from './quizDrafter';

/** Imports lazily, so that the other functions' cold starts load neither the bank nor the client. */
async function loadDrafter(): Promise<QuizDrafter> {
  const settings = readModelSettings(process.env);
  if (settings) return (await import('./modelDrafter')).createModelDrafter(settings, Math.random);
  return (await import('./builtInDrafter')).createBuiltInDrafter(Math.random);
}

export async function draftQuiz(
  context: CallContext,
  request: DraftQuizRequest,
): Promise<DraftQuizResult> {
  await spendAiQuota(context);
  return (await loadDrafter()).draftQuiz(request);
}
