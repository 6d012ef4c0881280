import { FlashList } from '@shopify/flash-list';
import { useForm } from 'react-hook-form';

import { buildPracticeQuestions } from '../../domain/practice/buildPracticeQuestions';
import { createQuestionBank } from '../../domain/questions/bank';
import { formatDate } from '../i18n/format';

/** With inline requires, reading an import evaluates its module. */
const FIRST_USE_TASKS = [
  () => createQuestionBank(),
  () => buildPracticeQuestions(createQuestionBank(), { kind: 'sample' }, 'en', Math.random),
  () => formatDate(Date.now(), 'day', 'en'),
  () => FlashList,
  () => useForm,
];

/** Pays the costs of first use while the app is idle, instead of in the tap that opens a screen. */
export function warmUpScreens(): void {
  // Safari has no idle callbacks.
  for (const task of FIRST_USE_TASKS) globalThis.requestIdleCallback?.(task);
}
