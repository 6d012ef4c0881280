import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { QuestionContent, QuestionResponse } from '../../../domain/questions/question';
import { isAnswered } from '../../../domain/questions/questionTypes';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { SPACING } from '../../theme';
import { AyahExcerpt, canExcerptQuote } from '../quran/AyahExcerpt';
import { QuotedAyah } from '../quran/QuotedAyah';
import { TopicBadge } from '../topics/TopicBadge';
import { Card, Column, Divider, Row, Text, useWrappingStyle } from '../ui';
import { formatAnswer } from './formatAnswer';
import { OutcomeMark, type AnswerOutcome } from './OutcomeMark';

export interface ReviewedAnswer {
  question: QuestionContent & { id: string };
  response: QuestionResponse | undefined;
  outcome: AnswerOutcome;
}

const COLORS_BY_OUTCOME = { correct: 'primary', incorrect: 'danger', voided: 'textBody' } as const;

/** One answer with its key and reason. A correct one shows only the ayah's highlighted words. */
export const AnswerReview = memo(function AnswerReview({
  question,
  response,
  outcome,
}: ReviewedAnswer): ReactElement {
  const detailsStyle = useWrappingStyle(140);
  const { t } = useTranslation();
  const { language } = useLocale();
  const displayedKeys = question.type === 'short' ? question.answerKeys[0] : question.answerKeys;
  const keyText = formatAnswer(question.type, displayedKeys, t, language);
  const responseText = formatAnswer(question.type, response, t, language);
  const isCorrect = outcome === 'correct';
  const isKeyShown = outcome === 'incorrect' || (isCorrect && keyText !== responseText);
  const { ayah, topicId, explanation } = question;
  const excerpt = isCorrect && ayah && canExcerptQuote(ayah) ? ayah : null;
  return (
    <Card>
      <Row gap="sm" align="flex-start">
        <OutcomeMark outcome={outcome} />
        <Column fill gap="xxs">
          <Text autoDirection variant="subtitle">
            {question.prompt}
          </Text>
          <Row wrap gap="xs" align="flex-start">
            <Column gap="xxs" style={detailsStyle}>
              <Text variant="label" color={COLORS_BY_OUTCOME[outcome]}>
                {isAnswered(response)
                  ? t('quiz.youAnswered', { answer: responseText })
                  : responseText}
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
              {explanation !== '' && outcome !== 'voided' && (
                <Text autoDirection variant="label" weight="regular" color="textBody">
                  {explanation}
                </Text>
              )}
              {topicId && (
                <Row style={styles.topic}>
                  <TopicBadge topicId={topicId} />
                </Row>
              )}
            </Column>
            {excerpt && <AyahExcerpt quote={excerpt} topicId={topicId} />}
          </Row>
        </Column>
      </Row>
      {ayah && !excerpt && (
        <Column>
          <Divider />
          <QuotedAyah quote={ayah} topicId={topicId} size="small" />
        </Column>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  topic: { paddingTop: SPACING.xxs },
});
