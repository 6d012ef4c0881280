import { useState } from 'react';
import type { MarkChange } from '../../../domain/grading/markChanges';
import { stampMarkChanges, type StudentWork } from '../../../domain/grading/studentWork';
import type { ErrorCode } from '../../services/errors';
import {
  enqueueMarkChanges,
  findMarksEntry,
  type MarksEntry,
} from '../../services/grading/marksQueue';
import { captureResult, type ActionResult } from '../actionResult';
import { useOutbox } from '../useOutbox';
import { requireRuntime, useAccountRuntime } from '../useServices';

export interface MarkSaver {
  /** The marks show at once, and the outbox sends them until the server acknowledges them. */
  saveMarks: (changes: readonly MarkChange[]) => Promise<ActionResult>;
  /** Set when the device could not store the latest marks, which are then undone. */
  storageError: ErrorCode | null;
}

/** The outbox entry with the quiz's unacknowledged marks, if there are any. */
export function useQueuedMarks(quizId: string): MarksEntry | undefined {
  return findMarksEntry(useOutbox().entries, quizId);
}

/** `workList` is the work that the teacher sees, whose marks the saved ones replace. */
export function useSaveMarks(quizId: string, workList: readonly StudentWork[]): MarkSaver {
  const runtime = useAccountRuntime();
  const [storageError, setStorageError] = useState<ErrorCode | null>(null);

  async function saveMarks(changes: readonly MarkChange[]): Promise<ActionResult> {
    const result = await captureResult(() =>
      enqueueMarkChanges(
        requireRuntime(runtime).outbox,
        quizId,
        stampMarkChanges(workList, changes, Date.now()),
      ),
    );
    setStorageError(result.ok ? null : result.error);
    return result;
  }

  return { saveMarks, storageError };
}
