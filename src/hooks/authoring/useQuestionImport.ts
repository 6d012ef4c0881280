import { useState } from 'react';
import {
  importQuestions,
  MAX_IMPORT_BYTES,
  REFUSAL_REASONS,
} from '../../../domain/questions/import/importQuestions';
import type { ParseResult, SkipReason } from '../../../domain/questions/parsing/parseResult';
import { splitLines } from '../../../domain/questions/parsing/textCleanup';
import { getImportTextStore } from '../../services/drafts/unfinishedInput';
import type { ErrorCode } from '../../services/errors';
import { pickTextFile } from '../../services/files/pickTextFile';
import { useAction } from '../useAction';
import { useStoredValue } from '../useStoredValue';

export interface ImportResult extends ParseResult {
  sourceLines: string[];
  isFromFile: boolean;
}

export interface QuestionImport {
  text: string;
  /** Why the whole input was refused. */
  refusal: SkipReason | 'empty' | null;
  fileError: ErrorCode | null;
  isReadingFile: boolean;
  result: ImportResult | null;
  changeText: (text: string) => void;
  importText: () => void;
  importFile: () => void;
  clearResult: () => void;
}

export function useQuestionImport(quizId: string): QuestionImport {
  const { data: text = '', update } = useStoredValue(getImportTextStore(quizId));
  const [refusal, setRefusal] = useState<QuestionImport['refusal']>(null);
  const [result, setResult] = useState<ImportResult | null>(null);

  function parseSource(source: string, fileName?: string): void {
    if (source.trim() === '') return setRefusal('empty');
    const parsed = importQuestions(source, fileName);
    const refusedLine = parsed.skipped.find(({ reason }) => REFUSAL_REASONS.includes(reason));
    setRefusal(refusedLine?.reason ?? null);
    if (!refusedLine)
      setResult({ ...parsed, sourceLines: splitLines(source), isFromFile: fileName !== undefined });
  }

  const fileImport = useAction(async () => {
    const file = await pickTextFile(MAX_IMPORT_BYTES);
    if (file.status === 'too_large') setRefusal('file_too_large');
    if (file.status === 'read') parseSource(file.text, file.name);
  });

  return {
    text,
    refusal,
    fileError: fileImport.error,
    isReadingFile: fileImport.isPending,
    result,
    changeText(newText) {
      const isTooLarge = newText.length > MAX_IMPORT_BYTES;
      setRefusal(isTooLarge ? 'file_too_large' : null);
      if (!isTooLarge) void update(() => newText);
    },
    importText: () => parseSource(text),
    importFile: () => void fileImport.run(),
    clearResult: () => setResult(null),
  };
}
