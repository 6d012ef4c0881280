import { useState } from 'react';
import type { DraftQuestion, QuizSettings } from '../../../domain/classroom/documents';
import { buildAppendChanges } from '../../../domain/classroom/draftEdits';
import { createId } from '../../services/ids';
import type { OpenDraft } from './useDraft';

/** Resolves to the new questions' ids, or `null` if they could not be stored. */
type AppendQuestions = (
  questions: readonly DraftQuestion[],
  settings?: Partial<QuizSettings>,
) => Promise<string[] | null>;

/** For a screen that appends one batch and closes. A repeated call reuses the ids, so adds nothing. */
export function useAppendQuestions(draft: OpenDraft): AppendQuestions {
  const [batchId] = useState(createId);
  return async (questions, settings) => {
    const appended = questions.map((question, index) => ({
      ...question,
      id: `${batchId}-${index}`,
    }));
    const isStored = await draft.applyChanges({
      ...buildAppendChanges(draft.questions, appended),
      settings,
    });
    return isStored ? appended.map(({ id }) => id) : null;
  };
}
