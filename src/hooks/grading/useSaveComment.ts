import { createMarkChange, type StudentWork } from '../../../domain/grading/studentWork';
import type { ErrorCode } from '../../services/errors';
import { useSaveMarks } from './useQueuedMarks';

interface CommentSaving {
  /** Resolves to whether the comment was stored on the device. */
  saveComment: (comment: string) => Promise<boolean>;
  storageError: ErrorCode | null;
}

export function useSaveComment(quizId: string, work: StudentWork): CommentSaving {
  const { saveMarks, storageError } = useSaveMarks(quizId, [work]);

  async function saveComment(comment: string): Promise<boolean> {
    const result = await saveMarks([{ ...createMarkChange(work, {}), comment }]);
    return result.ok;
  }

  return { saveComment, storageError };
}
