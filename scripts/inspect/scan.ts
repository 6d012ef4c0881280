import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { stopOcrWorkers } from '../../functions/src/worksheets/recognition/ocrEngine';
import { scanWorksheet } from '../../functions/src/worksheets/scanWorksheet';
import { toPrintedQuestion, type PrintedQuestion } from './printedQuestion';

type ScannedQuestions = (PrintedQuestion & { uncertainWords: string[] })[];

/** The questions of each photo, by file name. */
export async function runCommand(filePaths: string[]): Promise<Record<string, ScannedQuestions>> {
  if (filePaths.length === 0) throw new Error('Usage: npm run -s inspect -- scan FILE...');
  const entries: [string, ScannedQuestions][] = [];
  try {
    for (const filePath of filePaths) {
      const questions = await scanWorksheet(await readFile(filePath));
      const printedQuestions = questions.map((question) => ({
        ...toPrintedQuestion(question, 'ai_scan', 'pending'),
        uncertainWords: question.uncertainWords,
      }));
      entries.push([basename(filePath), printedQuestions]);
    }
  } finally {
    await stopOcrWorkers();
  }
  return Object.fromEntries(entries);
}
