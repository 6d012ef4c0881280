import { useEffect, useRef, useState } from 'react';
import type { DraftQuestion } from '../../../domain/classroom/documents';
import type { ErrorCode } from '../../services/errors';
import { readBase64, removeTemporaryFile } from '../../services/files/temporaryFiles';
import {
  pickPhoto,
  removeAbandonedPhoto,
  requestCameraPermission,
} from '../../services/worksheets/photoPicker';
import {
  runScanFlow,
  type PhotoSource,
  type ScanResult,
  type ScanStage,
} from '../../services/worksheets/scanFlow';
import { captureResult } from '../actionResult';
import { requireRuntime, useAccountRuntime, useDependencies } from '../useServices';

/** The function's own 60 s, plus an upload on a slow network. */
const EXTRACTION_TIMEOUT_MS = 120_000;

type ScanStatus = 'idle' | ScanStage | 'denied' | 'no_questions';

interface WorksheetScan {
  status: ScanStatus;
  error: ErrorCode | null;
  /** Resolves to the extracted questions. There are none after a failure or a cancellation. */
  startScan: (source: PhotoSource) => Promise<DraftQuestion[]>;
  cancelScan: () => void;
}

function getFinalStatus(result: ScanResult): ScanStatus {
  if (result.status === 'denied') return 'denied';
  return result.status === 'extracted' && result.questions.length === 0 ? 'no_questions' : 'idle';
}

export function useWorksheetScan(): WorksheetScan {
  const runtime = useAccountRuntime();
  const { resizeImage } = useDependencies();
  const [status, setStatus] = useState<ScanStatus>('idle');
  const [error, setError] = useState<ErrorCode | null>(null);
  const abortController = useRef<AbortController>(null);
  useEffect(() => void captureResult(removeAbandonedPhoto), []);
  useEffect(() => () => abortController.current?.abort(), []);

  async function extractQuestions(image: string): Promise<DraftQuestion[]> {
    const { questions } = await requireRuntime(runtime).runRequest(
      (backend, connection) => backend.callFunction(connection, 'extractWorksheet', { image }),
      { timeoutMs: EXTRACTION_TIMEOUT_MS },
    );
    return questions;
  }

  function cancelScan(): void {
    abortController.current?.abort();
    setStatus('idle');
    setError(null);
  }

  async function startScan(source: PhotoSource): Promise<DraftQuestion[]> {
    cancelScan();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    function onStage(stage: ScanStage): void {
      if (!signal.aborted) setStatus(stage);
    }

    const result = await captureResult(() =>
      runScanFlow(
        {
          requestCameraPermission,
          pickPhoto,
          resizeImage,
          readBase64,
          removeTemporaryFile,
          extractQuestions,
        },
        { source, signal, onStage },
      ),
    );
    if (signal.aborted) return [];
    setStatus(result.ok ? getFinalStatus(result.value) : 'idle');
    setError(result.ok ? null : result.error);
    return result.ok && result.value.status === 'extracted' ? result.value.questions : [];
  }

  return { status, error, startScan, cancelScan };
}
