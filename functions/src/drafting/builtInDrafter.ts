import type { DraftQuizResult, DraftWidening } from '../../../domain/api/quizEndpoints';
import { buildDraftQuestion } from '../../../domain/classroom/draft';
import { createQuestionBank, draftQuestions, type Draft } from '../../../domain/questions/bank';
import { loadFullQuranText } from '../../../domain/quran/quranText';
import type { RandomSource } from '../../../domain/random';
import type { QuizDrafter } from './quizDrafter';

/** Drafts from the rule finder and the question bank. */
export function createBuiltInDrafter(random: RandomSource): QuizDrafter {
  return {
    async draftQuiz({ surah, excludedBankIds, ...request }): Promise<DraftQuizResult> {
      const bank = createQuestionBank({ quranText: await loadFullQuranText() });
      const draft = draftQuestions(
        bank,
        { ...request, surah: surah ?? undefined, excludedIds: excludedBankIds },
        random,
      );
      const drafts: Draft[] = [draft];
      const widenedBy = new Set<DraftWidening>();

      const missingCount = request.count - draft.questions.length;
      if (surah && missingCount > 0) {
        const excludedIds = [...excludedBankIds, ...draft.questions.map((question) => question.id)];
        const extraDraft = draftQuestions(
          bank,
          { ...request, count: missingCount, excludedIds },
          random,
        );
        if (extraDraft.questions.length > 0) widenedBy.add('surah');
        drafts.push(extraDraft);
      }
      for (const { widening } of drafts) if (widening !== 'none') widenedBy.add(widening);

      const questions = drafts
        .flatMap((part) => part.questions)
        .map((question) => buildDraftQuestion({ ...question, bankId: question.id }, 'ai_topic'));
      return { drafter: 'built_in', questions, widenedBy: [...widenedBy] };
    },
  };
}
