import type { QuestionContent } from '../../domain/questions/question';
import { SAMPLE_QUESTIONS } from '../driver/sampleQuestions';

export function drawQuestions(): QuestionContent[] {
  return Object.values(SAMPLE_QUESTIONS);
}
