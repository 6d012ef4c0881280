import { parseQuestionLines } from '../../../domain/questions/parsing/parseQuestionLines';
import { hasQuestionOpening, hasQuestionSyntax } from '../../../domain/questions/parsing/phrases';
import type { ExtractedQuestion } from '../../../domain/questions/question';
import { decodePhoto } from './image/decodePhoto';
import { findPage } from './layout/page';
import { orientPage } from './recognition/orientPage';
import { readPage, type ScannedLine } from './recognition/readPage';
import { loadLexicon } from './text/lexicon';
import { splitToken } from './text/spelling';
import { transcribePage, UNREAD_MARK } from './text/transcribe';

/** A numbered list in a letter or a notice parses as short answers, but does not ask anything. */
function isWorksheet(questions: ExtractedQuestion[]): boolean {
  const confirmedQuestions = questions.filter(
    ({ type, prompt }) =>
      type !== 'short' || hasQuestionSyntax(prompt) || hasQuestionOpening(prompt),
  );
  return confirmedQuestions.length > questions.length / 3;
}

function markUncertainWords(
  questions: ExtractedQuestion[],
  lines: ScannedLine[],
): ExtractedQuestion[] {
  const removePunctuation = (token: string): string => splitToken(token).word || token;
  const uncertainWords = new Set(
    lines
      .flatMap((line) => line.segments.flat())
      .filter((word) => word.isUncertain && /[^.,،:?؟()/-]/.test(word.text))
      .map((word) => removePunctuation(word.text)),
  );
  uncertainWords.add(UNREAD_MARK);
  return questions.map((question) => {
    const words = [question.prompt, ...question.options]
      .join(' ')
      .split(' ')
      .map(removePunctuation);
    return {
      ...question,
      uncertainWords: [...new Set(words)].filter((word) => uncertainWords.has(word)),
    };
  });
}

/** Reads the questions in `photo`, entirely in memory. Throws an `ApiError` for an unusable file. */
export async function scanWorksheet(photo: Uint8Array): Promise<ExtractedQuestion[]> {
  const page = await findPage(await decodePhoto(photo));
  const context = page && (await orientPage(page, await loadLexicon()));
  if (!context) return [];
  const lines = await readPage(context);
  const transcript = transcribePage(lines, context.language);
  const { questions } = parseQuestionLines(transcript, { acceptsBareQuestions: false });
  return isWorksheet(questions) ? markUncertainWords(questions, lines) : [];
}
