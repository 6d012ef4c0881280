import { onGradeReleased, onQuizPublished } from '../../functions/src/notifications/triggers';
import type { Driver } from './driver';

/**
 * Runs `action`, then the trigger handlers for its changes to one quiz and its submissions, on the
 * driver's clock. Returns a function that delivers the same events again.
 */
export async function runWithTriggers(
  { db, server }: Driver,
  quizId: string,
  action: () => Promise<unknown>,
): Promise<() => Promise<void>> {
  const quizRef = db.quizzes.doc(quizId);
  const submissions = db.submissions.where('quizId', '==', quizId);
  const [quizBefore, submissionsBefore] = await Promise.all([quizRef.get(), submissions.get()]);
  await action();
  const [quizAfter, submissionsAfter] = await Promise.all([quizRef.get(), submissions.get()]);

  async function deliverEvents(): Promise<void> {
    const [before, after] = [quizBefore.data(), quizAfter.data()];
    if (before && after) await onQuizPublished(server, { id: quizId, before, after });

    const submissionUpdates = submissionsAfter.docs.flatMap((snapshot) => {
      const previous = submissionsBefore.docs.find(({ id }) => id === snapshot.id);
      return previous ? { id: snapshot.id, before: previous.data(), after: snapshot.data() } : [];
    });
    await Promise.all(submissionUpdates.map((update) => onGradeReleased(server, update)));
  }

  await deliverEvents();
  return deliverEvents;
}
