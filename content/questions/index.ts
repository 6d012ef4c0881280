import type { WrittenQuestion } from './writtenQuestion';

export type { WrittenQuestion } from './writtenQuestion';

/** Every written question, with topics in teaching order. */
export const WRITTEN_QUESTIONS: readonly WrittenQuestion[] = [];
