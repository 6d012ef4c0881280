import { useState } from 'react';
import {
  mergeDraftChanges,
  stampDraftChanges,
  type DraftChanges,
} from '../../../domain/classroom/draftChanges';
import { readCachedDraft } from '../../services/drafts/draftCache';
import { UNEDITED_DRAFT_STORE } from '../../services/drafts/uneditedDraft';
import type { ErrorCode } from '../../services/errors';
import { findQuizEntry } from '../../services/outbox/findQuizEntry';
import type { OperationOf } from '../../services/outbox/operations';
import type { OutboxEntry } from '../../services/outbox/outbox';
import { useIsOnline } from '../useIsOnline';
import { useOutbox } from '../useOutbox';
import { requireRuntime, useAccountRuntime } from '../useServices';
import { useStoredValue } from '../useStoredValue';

type DraftEntry = OutboxEntry<OperationOf<'draftChanges'>>;

export type SaveStatus = 'unedited' | 'saving' | 'saved' | 'waiting' | 'refused';

export interface DraftWriter {
  saveStatus: SaveStatus;
  /** Some changes could not be sent, or were refused. */
  hasSaveFailed: boolean;
  /** Why the last `applyChanges` call stored nothing. */
  storageError: ErrorCode | null;
  /** Shows `changes` at once and queues them. Resolves to whether they are stored on the device. */
  applyChanges: (changes: DraftChanges) => Promise<boolean>;
  retrySave: () => void;
  discardRefusedChanges: () => void;
}

interface DraftChangesState {
  /** False until the device's storage is read. */
  isLoaded: boolean;
  /** The changes that the server has not acknowledged. */
  unsavedChanges: DraftChanges | undefined;
  writer: DraftWriter;
}

function getSaveStatus(entry: DraftEntry | undefined, isOnline: boolean): SaveStatus {
  if (!entry) return 'saved';
  if (entry.status === 'refused') return 'refused';
  return isOnline && !entry.error ? 'saving' : 'waiting';
}

export function useDraftChanges(quizId: string): DraftChangesState {
  const { outbox, queryClient } = requireRuntime(useAccountRuntime());
  const { entries, enqueue, retry, discard } = useOutbox();
  const isOnline = useIsOnline();
  const uneditedStore = useStoredValue(UNEDITED_DRAFT_STORE);
  const [storageError, setStorageError] = useState<ErrorCode | null>(null);
  const uneditedDraft = uneditedStore.data?.quizId === quizId ? uneditedStore.data : undefined;
  const entry = findQuizEntry(entries, 'draftChanges', quizId);
  const saveStatus = uneditedDraft ? 'unedited' : getSaveStatus(entry, isOnline);

  async function applyChanges(newChanges: DraftChanges): Promise<boolean> {
    // Read from the outbox, because `entry` misses a call made since the last render.
    const queued =
      findQuizEntry(outbox.getState(), 'draftChanges', quizId)?.operation ?? uneditedDraft;
    const knownTimes = readCachedDraft(queryClient, quizId)?.quiz.editTimes;
    const stampedChanges = stampDraftChanges(newChanges, knownTimes, Date.now());
    const changes = mergeDraftChanges(queued?.changes ?? {}, stampedChanges);
    // Removed first, so that an interrupted write cannot leave the id available to the next draft.
    if (uneditedDraft) void uneditedStore.remove();
    const result = await enqueue({ kind: 'draftChanges', quizId, changes });
    if (uneditedDraft && !result.ok) void uneditedStore.update(() => uneditedDraft);
    setStorageError(result.ok ? null : result.error);
    return result.ok;
  }

  return {
    isLoaded: uneditedStore.data !== undefined || uneditedStore.error !== null,
    unsavedChanges: (entry?.operation ?? uneditedDraft)?.changes,
    writer: {
      saveStatus,
      hasSaveFailed: saveStatus === 'waiting' || saveStatus === 'refused',
      storageError,
      applyChanges,
      retrySave() {
        if (entry) void retry(entry.id);
      },
      discardRefusedChanges() {
        if (entry) void discard(entry.id);
      },
    },
  };
}
