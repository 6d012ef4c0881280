import { CLASSROOM_LIMITS } from '../../../domain/classroom/limits';
import type { TopicOrFamilyId } from '../../../domain/tajweed/syllabus';
import { UNEDITED_DRAFT_STORE } from '../../services/drafts/uneditedDraft';
import { createId } from '../../services/ids';
import { useAction, type Action } from '../useAction';
import { requireRuntime, useAccountRuntime, useServices } from '../useServices';

interface NewDraftInput {
  classId: string;
  topicId?: TopicOrFamilyId;
  title?: string;
}

/**
 * `run` gives the id to open `QuizBuilder` or `AiDraft` with. The draft reaches the server with its
 * first edit, and until then every call gives the same id, so an abandoned one creates no document.
 */
export function useCreateDraftQuiz(): Action<NewDraftInput, string> {
  const runtime = useAccountRuntime();
  const { storage } = useServices();

  return useAction(async ({ classId, topicId, title = '' }: NewDraftInput) => {
    const { userId } = requireRuntime(runtime);
    const store = storage.getStore(UNEDITED_DRAFT_STORE, userId);
    await store.load();
    const quizId = store.getState().value?.quizId ?? createId();
    await store.update(() => ({
      quizId,
      changes: {
        creation: { classId, authorId: userId, createdAt: Date.now() },
        settings: { topicId: topicId ?? null, title: title.slice(0, CLASSROOM_LIMITS.titleLength) },
      },
    }));
    return quizId;
  });
}
