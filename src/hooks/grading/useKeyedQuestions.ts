import { useMemo } from 'react';
import { COLLECTIONS, KEY_DOCUMENT_ID } from '../../../domain/api/collections';
import type { KeyDocument } from '../../../domain/classroom/documents';
import { attachKeys, type KeyedQuestion } from '../../../domain/classroom/grading';
import { useQuizPaper } from '../classroom/useQuizPaper';
import { combineQueries, type CombinedQuery } from '../combineQueries';
import { useLiveQuery } from '../useLiveQuery';

export interface KeyedQuestions {
  questions: KeyedQuestion[];
  /** Rescoring after a key correction has not finished. */
  isRegrading: boolean;
}

/** A published quiz's questions with their corrected keys. Teachers only. */
export function useKeyedQuestions(quizId: string): CombinedQuery<KeyedQuestions> {
  const paper = useQuizPaper(quizId);
  const key = useLiveQuery<KeyDocument | null>({
    key: [COLLECTIONS.content, quizId, KEY_DOCUMENT_ID],
    watch: (backend, connection, listener) => backend.watchQuizKey(connection, quizId, listener),
    isPersisted: false,
  });
  const data = useMemo(() => {
    if (!paper.data || !key.data) return undefined;
    const { keys, regrading } = key.data;
    return { questions: attachKeys(paper.data.questions, keys), isRegrading: regrading };
  }, [paper.data, key.data]);
  return combineQueries(data, [paper, key]);
}
