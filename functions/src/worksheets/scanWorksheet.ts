import { parseQuestionLines } from '../../../domain/questions/parsing/parseQuestionLines';
import { hasQuestionOpening, hasQuestionSyntax } from '../../../domain/questions/parsing/phrases';
import type { ExtractedQuestion } from '../../../domain/questions/question';
import { UNREAD_MARK } from '../../../domain/questions/unreadText';
import { decodePhoto } from './image/decodePhoto';
import { findPage } from './layout/page';
import { orientPage } from './recognition/orientPage';
import { readPage } from './recognition/readPage';
import type { ScannedWord } from './text/correctWord';
import { loadLexicon } from './text/lexicon';
import { flagMisquotations } from './text/misquotations';
import { splitToken } from './text/spelling';
import { transcribePage } from './text/transcribe';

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
  scannedWords: ScannedWord[],
): ExtractedQuestion[] {
  const removePunctuation = (token: string): string => splitToken(token).word || token;
  const uncertainWords = new Set(
    scannedWords
      .filter((word) => word.isUncertain && /[^.,،:?؟()/-]/.test(word.text))
      .map((word) => removePunctuation(word.text)),
  );
  return questions.map((question) => {
    const words = [question.prompt, ...question.options]
      .join(' ')
      .split(' ')
      .map(removePunctuation);
    return {
      ...question,
      uncertainWords: [...new Set(words)].filter(
        (word) => uncertainWords.has(word) || word.includes(UNREAD_MARK),
      ),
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
  if (!isWorksheet(questions)) return [];
  const scannedPage = { ...context, words: lines.flatMap((line) => line.segments.flat()) };
  const checkedQuestions = questions.map((question) => flagMisquotations(question, scannedPage));
  return markUncertainWords(checkedQuestions, scannedPage.words);
}
