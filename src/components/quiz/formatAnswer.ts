import type { TFunction } from 'i18next';

import type { Language } from '../../../domain/language';
import type { QuestionResponse, QuestionType } from '../../../domain/questions/question';
import { isAnswered } from '../../../domain/questions/questionTypes';
import { formatList } from '../../i18n/format';

/** A response or a list of answer keys as display text. */
export function formatAnswer(
  type: QuestionType,
  answer: QuestionResponse | undefined,
  t: TFunction,
  language: Language,
): string {
  if (answer === undefined || !isAnswered(answer)) return t('quiz.noAnswer');
  const values = typeof answer === 'string' ? [answer] : answer;
  if (type === 'truefalse') return t(values[0] === 'true' ? 'quiz.true' : 'quiz.false');
  return formatList(values, language);
}
