import type {
  Difficulty,
  QuestionContent,
  QuestionResponse,
} from '../../domain/questions/question';
import { TRUE_FALSE_VALUES } from '../../domain/questions/questionTypes';
import { getRandomIndex, type RandomSource } from '../../domain/random';

export const ACCURACY_OFFSET_BY_DIFFICULTY: Record<Difficulty, number> = {
  easy: 0.07,
  medium: 0,
  hard: -0.22,
};

/** Short answers of the same kind as `answerKey`: a number, letters or a term. */
function listSimilarAnswers(answerKey: string = ''): string[] {
  if (/^\p{Nd}/u.test(answerKey)) return ['3', '7'];
  if (/^.( .)*$/.test(answerKey)) return ['ع', 'ق'];
  return /[a-z]/.test(answerKey) ? ['Iqlab', 'Qalqalah'] : ['الإقلاب', 'القلقلة'];
}

export function simulateResponse(
  { type, options, answerKeys }: QuestionContent,
  accuracy: number,
  random: RandomSource,
): QuestionResponse {
  const isCorrect = random() < accuracy;
  if (type === 'multi') return isCorrect ? answerKeys : answerKeys.slice(1);

  const candidates = {
    mcq: options,
    truefalse: TRUE_FALSE_VALUES,
    short: listSimilarAnswers(answerKeys[0]),
  }[type];
  const wrongResponses = candidates.filter((candidate) => !answerKeys.includes(candidate));
  const response = isCorrect
    ? answerKeys[0]
    : wrongResponses[getRandomIndex(wrongResponses.length, random)];
  return response ?? '';
}
