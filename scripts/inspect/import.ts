import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { importQuestions, MAX_IMPORT_BYTES } from '../../domain/questions/import/importQuestions';
import type { SkippedLine, SkipReason } from '../../domain/questions/parsing/parseResult';
import { toPrintedQuestion, type PrintedQuestion } from './printedQuestion';

const REFUSAL_MESSAGES: Partial<Record<SkipReason, string>> = {
  file_too_large: `exceeds the limit of ${MAX_IMPORT_BYTES} bytes`,
  missing_header: 'has no header row; add one such as Question,A,B,C,D,Answer',
  not_text: 'is not plain text; save it as .txt or .csv',
  not_utf8: 'is not encoded as UTF-8; save it with UTF-8 encoding',
};

export async function runCommand([filePath]: string[]): Promise<{
  questions: PrintedQuestion[];
  skipped: SkippedLine[];
}> {
  if (!filePath) throw new Error('Usage: npm run -s inspect -- import FILE');
  const { questions, skipped } = importQuestions(await readFile(filePath, 'utf8'), filePath);
  const refusalMessage = skipped[0] && REFUSAL_MESSAGES[skipped[0].reason];
  if (refusalMessage) throw new Error(`${basename(filePath)} ${refusalMessage}.`);
  return {
    questions: questions.map((question) => toPrintedQuestion(question, 'import', 'pending')),
    skipped,
  };
}
