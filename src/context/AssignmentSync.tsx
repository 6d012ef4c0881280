import { useEffect, type ReactNode } from 'react';
import type { WithId } from '../../domain/api/collections';
import type { QuizDocument } from '../../domain/classroom/documents';
import { useDueAssignments } from '../hooks/classroom/useAssignments';
import { useDueReminders } from '../hooks/classroom/useDueReminders';
import { getQuizQueryKey } from '../hooks/classroom/useQuiz';
import { useQuizPaper } from '../hooks/classroom/useQuizPaper';
import { useQueryCache } from '../hooks/useQueryCache';
import { deferredScreensResource } from '../navigation/deferScreen';
import { useLazyResource } from '../utils/lazyResource';

/** Stores all that the player needs offline. A mounted query is the last to be evicted. */
function QuizDownload({ quiz }: { quiz: WithId<QuizDocument> }): ReactNode {
  const { setValue } = useQueryCache();
  useEffect(() => setValue(getQuizQueryKey(quiz.id), quiz), [setValue, quiz]);
  const questions = useQuizPaper(quiz.id).data?.questions ?? [];
  const refs = questions.flatMap(({ ayah }) => ayah?.ref ?? []);
  const deferredChunk = useLazyResource(deferredScreensResource, false).value;
  return deferredChunk && <deferredChunk.QuranTextDownload refs={refs} />;
}

/** Downloads the active account's due quizzes and schedules their reminders, on every screen. */
export function AssignmentSync(): ReactNode {
  const { assignments, isLoading } = useDueAssignments();
  useDueReminders(isLoading ? undefined : assignments);
  return assignments.map(({ quiz }) => <QuizDownload key={quiz.id} quiz={quiz} />);
}
