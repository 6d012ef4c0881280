import type { FunctionOutput, ParsedInput } from '../../../domain/api/contract';
import { buildDraftQuestion } from '../../../domain/classroom/draft';
import { spendAiQuota } from '../drafting/aiQuota';
import type { CallContext } from '../core/context';
import { withStoredPhoto } from './withStoredPhoto';

export async function extractWorksheet(
  context: CallContext,
  { image }: ParsedInput<'extractWorksheet'>,
): Promise<FunctionOutput<'extractWorksheet'>> {
  await spendAiQuota(context);
  // Imported here so that the other functions' cold starts do not load sharp and Tesseract.
  const { scanWorksheet } = await import('./scanWorksheet');
  const { validatePhoto } = await import('./image/decodePhoto');

  const photo = Buffer.from(image, 'base64');
  await validatePhoto(photo);
  const questions = await withStoredPhoto(context.mediaStore, photo, scanWorksheet);
  return { questions: questions.map((question) => buildDraftQuestion(question, 'ai_scan')) };
}
