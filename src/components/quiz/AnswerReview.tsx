import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuestionContent, QuestionResponse } from '../../../domain/questions/question';
import { isAnswered } from '../../../domain/questions/questionTypes';
import { useLocale } from '../../i18n/locale';
import { QuotedAyah } from '../quran/QuotedAyah';
import { TopicBadge } from '../topics/TopicBadge';
import { Card, Column, Row, Text } from '../ui';
import { formatAnswer } from './formatAnswer';
import { OutcomeMark, type AnswerOutcome } from './OutcomeMark';

export interface ReviewedAnswer {
  question: QuestionContent & { id: string };
  response: QuestionResponse | undefined;
  outcome: AnswerOutcome;
}

/** One answered question with its key, its ayah in the rule's color and the reason. */
export function AnswerReview({ question, response, outcome }: ReviewedAnswer): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const displayedKeys = question.type === 'short' ? question.answerKeys[0] : question.answerKeys;
  const keyText = formatAnswer(question.type, displayedKeys, t, language);
  const responseText = formatAnswer(question.type, response, t, language);
  const isKeyShown =
    outcome === 'incorrect' || (outcome === 'correct' && question.type === 'short');
  return (
    <Card>
      <Row gap="sm" align="flex-start">
        <OutcomeMark outcome={outcome} />
        <Column fill gap="xxs">
          <Text autoDirection variant="subtitle">
            {question.prompt}
          </Text>
          <Text variant="label" color={outcome === 'incorrect' ? 'danger' : 'primary'}>
            {isAnswered(response) ? t('quiz.youAnswered', { answer: responseText }) : responseText}
          </Text>
          {isKeyShown && (
            <Text variant="label" color="primary">
              {t('quiz.correctAnswer', { answer: keyText })}
            </Text>
          )}
          {outcome === 'voided' && (
            <Text variant="caption" color="textMuted">
              {t('quiz.voidedHint')}
            </Text>
          )}
        </Column>
      </Row>
      {question.ayah && (
        <QuotedAyah quote={question.ayah} topicId={question.topicId} size="small" />
      )}
      {question.explanation !== '' && outcome !== 'voided' && (
        <Text autoDirection variant="label" weight="regular" color="textBody">
          {question.explanation}
        </Text>
      )}
      {question.topicId && (
        <Row>
          <TopicBadge topicId={question.topicId} />
        </Row>
      )}
    </Card>
  );
}
