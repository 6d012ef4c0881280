import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { ApiError } from '../../../domain/api/apiErrors';
import type { ParsedInput } from '../../../domain/api/contract';
import { MAX_TIME } from '../../../domain/api/time';
import { freezeQuestions } from '../../../domain/classroom/freezeQuestions';
import { getPublishBlockers } from '../../../domain/classroom/publishBlockers';
import type { AyahQuote } from '../../../domain/questions/question';
import { loadQuranTextFor } from '../../../domain/quran/quranText';
import { splitWords } from '../../../domain/quran/words';
import { runCallerTransaction } from '../core/caller';
import type { CallContext } from '../core/context';
import { requireWritableQuiz } from './access';
import { requireQuizCapacity } from './quizCapacity';
import { readUnrejectedQuestions } from './quizContent';

async function requireQuotesExist(quotes: readonly AyahQuote[]): Promise<void> {
  const quranText = await loadQuranTextFor(quotes.map((quote) => quote.ref));
  for (const { ref, words } of quotes) {
    const ayahText = quranText.getAyahText(ref);
    if (!ayahText || Math.max(...words) >= splitWords(ayahText).length) {
      throw new ApiError('questions_invalid', `Ayah ${ref} with words [${words}] does not exist.`);
    }
  }
}

export function publishQuiz(
  context: CallContext,
  { quizId }: ParsedInput<'publishQuiz'>,
): Promise<void> {
  const { db } = context;
  return runCallerTransaction(context, async (transaction) => {
    const quiz = await requireWritableQuiz(context, transaction, quizId);
    if (quiz.state !== 'draft') return;

    const now = context.getNow();
    const questions = await readUnrejectedQuestions(db, transaction, quizId);
    const [blocker] = getPublishBlockers(quiz, questions, now);
    if (blocker) throw new ApiError(blocker.code);
    await requireQuotesExist(questions.flatMap((question) => question.ayah ?? []));
    await requireQuizCapacity(db, quiz.classId);

    const { paper, key } = freezeQuestions(quiz, questions);
    const closesAt = Timestamp.fromMillis(quiz.dueAt ?? MAX_TIME);
    transaction.set(db.getPaperRef(quizId), paper);
    transaction.set(db.getKeyRef(quizId), key);
    transaction.update(db.quizzes.doc(quizId), {
      title: quiz.title.trim(),
      state: 'published',
      questionCount: questions.length,
      publishedAt: Timestamp.fromMillis(now),
      closesAt,
      latestDueAt: closesAt,
      editTimes: FieldValue.delete(),
    });
  });
}
