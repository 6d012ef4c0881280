import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { KeyedQuestion } from '../../../domain/classroom/grading';
import { joinDetails } from '../../i18n/format';
import { QuotedAyah } from '../quran/QuotedAyah';
import { Column, Text } from '../ui';

interface QuestionHeadingProps {
  question: KeyedQuestion;
  questionCount: number;
}

/** A question's position, type, prompt and ayah. */
export function QuestionHeading({ question, questionCount }: QuestionHeadingProps): ReactElement {
  const { t } = useTranslation();
  const position = t('quiz.questionPosition', { number: question.order + 1, total: questionCount });
  return (
    <Column gap="xxs">
      <Text variant="caption" color="textMuted">
        {joinDetails(position, t(`quiz.types.${question.type}`))}
      </Text>
      <Text autoDirection variant="subtitle">
        {question.prompt}
      </Text>
      {question.ayah && (
        <QuotedAyah quote={question.ayah} topicId={question.topicId} size="small" />
      )}
    </Column>
  );
}
