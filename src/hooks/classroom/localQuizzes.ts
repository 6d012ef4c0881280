import { COLLECTIONS, type WithId } from '../../../domain/api/collections';
import type { QuizDocument } from '../../../domain/classroom/documents';
import {
  applyDraftChanges,
  getCreatedDraft,
  type DraftChanges,
} from '../../../domain/classroom/draftChanges';
import { getDraftQueryKeys, readCachedDraft } from '../../services/drafts/draftCache';
import type { Fetched } from '../../services/queries/fetched';
import type { AccountRuntime } from '../../services/session/accountRuntime';

type Quiz = WithId<QuizDocument>;

interface LocalSources {
  queryClient: AccountRuntime['queryClient'];
  outbox: Pick<AccountRuntime['outbox'], 'getState'>;
}

interface QuizList {
  classId: string;
  /** The loaded pages, newest first. */
  quizzes: Quiz[];
  fetchedAt: number;
  hasMore: boolean;
}

/** By id, the single quizzes that were cached after `fetchedAt`. A deleted quiz is `null`. */
export function readNewerQuizzes(
  { queryClient }: LocalSources,
  fetchedAt: number,
): Record<string, Quiz | null> {
  const results = queryClient.getQueriesData<Fetched<Quiz | null>>({
    predicate: ({ queryKey }) => queryKey[0] === COLLECTIONS.quizzes && queryKey.length === 2,
  });
  const quizzesById: Record<string, Quiz | null> = {};
  for (const [[, quizId], result] of results) {
    if (result && result.fetchedAt > fetchedAt) quizzesById[String(quizId)] = result.value;
  }
  return quizzesById;
}

/** By quiz id. A quiz's newest entry includes the changes of its earlier ones. */
function readUnsentChanges({ outbox }: LocalSources): Map<string, DraftChanges> {
  const changesById = new Map<string, DraftChanges>();
  for (const { operation, status } of outbox.getState()) {
    if (operation.kind === 'draftChanges' && status !== 'refused') {
      changesById.set(operation.quizId, operation.changes);
    }
  }
  return changesById;
}

/** Updates a teacher's list with the quizzes cached since it was fetched, then with unsent edits. */
export function mergeLocalQuizzes(sources: LocalSources, list: QuizList): Quiz[] {
  const quizzesById = {
    ...Object.fromEntries(list.quizzes.map((quiz) => [quiz.id, quiz])),
    ...readNewerQuizzes(sources, list.fetchedAt),
  };
  for (const [quizId, changes] of readUnsentChanges(sources)) {
    const quiz = quizzesById[quizId] ?? getCreatedDraft(quizId, changes)?.quiz;
    if (quiz?.state === 'draft') {
      quizzesById[quizId] = applyDraftChanges({ quiz, questions: [] }, changes).quiz;
    }
  }
  // An older quiz belongs to a page that is not loaded.
  const minCreatedAt = list.hasMore ? (list.quizzes.at(-1)?.createdAt ?? 0) : 0;
  return Object.values(quizzesById)
    .filter((quiz) => quiz !== null)
    .filter(({ classId, createdAt }) => classId === list.classId && createdAt >= minCreatedAt)
    .sort((first, second) => second.createdAt - first.createdAt);
}

/** `undefined` unless the device has a copy of the draft that is newer than `fetchedAt`. */
export function countLocalPendingQuestions(
  sources: LocalSources,
  quizId: string,
  fetchedAt: number,
): number | undefined {
  const { queryClient } = sources;
  const unsentChanges = readUnsentChanges(sources).get(quizId);
  const questionsKey = getDraftQueryKeys(quizId).questions;
  const cachedAt = queryClient.getQueryData<Fetched<unknown>>(questionsKey)?.fetchedAt ?? 0;
  if (!unsentChanges && cachedAt <= fetchedAt) return undefined;

  const changes = unsentChanges ?? {};
  const baseDraft = getCreatedDraft(quizId, changes) ?? readCachedDraft(queryClient, quizId);
  if (!baseDraft) return undefined;
  const { questions } = applyDraftChanges(baseDraft, changes);
  return questions.filter(({ reviewState }) => reviewState === 'pending').length;
}
