import { LANGUAGES } from '../../domain/language';
import { createQuestionBank, listQuestions } from '../../domain/questions/bank';
import type { BankQuestion } from '../../domain/questions/question';
import { toPrintedQuestion, type PrintedQuestion } from './printedQuestion';

type PrintedBankQuestion = PrintedQuestion & Pick<BankQuestion, 'id' | 'difficulty'>;

/** Every question that a phone can ask offline with no passage chosen. */
export function runCommand([languageArgument]: string[]): PrintedBankQuestion[] {
  const language = LANGUAGES.find((known) => known === languageArgument);
  if (!language) throw new Error(`Usage: npm run -s inspect -- bank ${LANGUAGES.join('|')}`);
  return listQuestions(createQuestionBank(), language).map((question) => ({
    id: question.id,
    difficulty: question.difficulty,
    ...toPrintedQuestion(question, 'bank', 'approved'),
  }));
}
