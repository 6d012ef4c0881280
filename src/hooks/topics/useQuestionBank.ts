import { useMemo } from 'react';

import { createQuestionBank, type QuestionBank } from '../../../domain/questions/bank';
import type { QuranText } from '../../../domain/quran/quranText';
import { useCorrectedTopics } from './useCorrectedTopics';

/** Shared, so that a quiz's player and result do not analyse its ayat again. */
const analysisByRef: QuestionBank['analysisByRef'] = new Map();

/** The bank with published corrections applied. `quranText` defaults to the core text. */
export function useQuestionBank(quranText?: QuranText): QuestionBank {
  const correctedTopics = useCorrectedTopics();
  return useMemo(() => {
    const correctedQuestions = Object.fromEntries(
      correctedTopics.map(({ id, questions }) => [id, questions]),
    );
    return { ...createQuestionBank({ quranText, correctedQuestions }), analysisByRef };
  }, [quranText, correctedTopics]);
}
