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

/** `wrongTerms` supplies the wrong responses to a short-answer question. */
export function simulateResponse(
  { type, options, answerKeys }: QuestionContent,
  accuracy: number,
  wrongTerms: readonly string[],
  random: RandomSource,
): QuestionResponse {
  const isCorrect = random() < accuracy;
  if (type === 'multi') return isCorrect ? answerKeys : answerKeys.slice(1);

  const candidates = { mcq: options, truefalse: TRUE_FALSE_VALUES, short: wrongTerms }[type];
  const wrongResponses = candidates.filter((candidate) => !answerKeys.includes(candidate));
  const response = isCorrect
    ? answerKeys[0]
    : wrongResponses[getRandomIndex(wrongResponses.length, random)];
  return response ?? '';
}
