// The schemas are lazy, so that a launch that finds no row does not evaluate their modules.
import { z } from 'zod/v3';

import { flashcardDeckSchema, type FlashcardDeck } from '../../../domain/practice/flashcardDeck';
import { practiceQuizSchema, type PracticeQuiz } from '../../../domain/practice/practiceQuiz';
import type { StoreDefinition } from '../../services/storage/store';

export const CURRENT_QUIZ_STORE: StoreDefinition<PracticeQuiz | null> = {
  name: 'practice/currentQuiz',
  scope: 'durable',
  version: 1,
  schema: z.lazy(() => practiceQuizSchema).nullable(),
  defaultValue: null,
};

export const SUBMITTED_QUIZ_STORE: StoreDefinition<PracticeQuiz | null> = {
  ...CURRENT_QUIZ_STORE,
  name: 'practice/submittedQuiz',
  scope: 'cache',
};

export const FLASHCARD_DECK_STORE: StoreDefinition<FlashcardDeck | null> = {
  name: 'practice/flashcardDeck',
  scope: 'durable',
  version: 1,
  schema: z.lazy(() => flashcardDeckSchema).nullable(),
  defaultValue: null,
};
