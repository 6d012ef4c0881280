import { useContext, useEffect, type ReactNode } from 'react';
import type { WithId } from '../../domain/api/collections';
import type { QuizDocument } from '../../domain/classroom/documents';
import { useDueAssignments } from '../hooks/classroom/useAssignments';
import { useDueReminders } from '../hooks/classroom/useDueReminders';
import { getQuizQueryKey } from '../hooks/classroom/useQuiz';
import { useQuizPaper } from '../hooks/classroom/useQuizPaper';
import { useQueryCache } from '../hooks/useQueryCache';
import { deferredScreensResource } from '../navigation/deferScreen';
import { useLazyResource } from '../utils/lazyResource';
import { AccountScope } from './AccountScope';
import { AccountsContext } from './dataContexts';

/** Stores all that the player needs offline. A mounted query is the last to be evicted. */
function QuizDownload({ quiz }: { quiz: WithId<QuizDocument> }): ReactNode {
  const { setValue } = useQueryCache();
  useEffect(() => setValue(getQuizQueryKey(quiz.id), quiz), [setValue, quiz]);
  const questions = useQuizPaper(quiz.id).data?.questions ?? [];
  const refs = questions.flatMap(({ ayah }) => ayah?.ref ?? []);
  const deferredChunk = useLazyResource(deferredScreensResource, false).value;
  return deferredChunk && <deferredChunk.QuranTextDownload refs={refs} />;
}

function AccountAssignmentSync(): ReactNode {
  const { assignments, isLoading } = useDueAssignments();
  useDueReminders(isLoading ? undefined : assignments);
  return assignments.map(({ quiz }) => <QuizDownload key={quiz.id} quiz={quiz} />);
}

/**
 * Downloads the due quizzes, and schedules the reminders, of the active account and of every child
 * who is signed in on this device. An inactive adult's account cannot be opened offline.
 */
export function AssignmentSync(): ReactNode {
  const { openAccounts, active } = useContext(AccountsContext);
  return openAccounts
    .filter((openAccount) => openAccount === active || openAccount.account.kind === 'child')
    .map((openAccount) => (
      <AccountScope key={openAccount.account.userId} openAccount={openAccount}>
        <AccountAssignmentSync />
      </AccountScope>
    ));
}
