import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DraftQuestion } from '../../../domain/classroom/documents';
import type { ReviewState } from '../../../domain/questions/question';
import { isQuestionValid } from '../../../domain/questions/questionSchema';
import { hasUnreadText } from '../../../domain/questions/unreadText';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { Button, Card, Divider, Notice, Row, Text } from '../ui';
import { QuestionDetails } from './QuestionDetails';
import { ReviewStateBadge } from './ReviewStateBadge';
import { UncertainWordsNotice } from './UncertainWordsNotice';

const DOUBLE_TAP_INTERVAL_MS = 300;

interface ReviewCardProps {
  question: DraftQuestion;
  /** `null` for a rejected question. */
  number: number | null;
  onReviewStateChange: (reviewState: ReviewState) => void;
  onKeysChange: (answerKeys: string[]) => void;
  onEdit: () => void;
}

/** A card appears where the last one was decided, so it must ignore a double tap's second half. */
function useAcceptsTaps(): boolean {
  const [acceptsTaps, setAcceptsTaps] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return acceptsTaps;
}

function InvalidQuestionNotice({
  question,
  onEdit,
}: Pick<ReviewCardProps, 'question' | 'onEdit'>): ReactElement {
  const { t } = useTranslation();
  if (hasUnreadText(question))
    return <Notice tone="warning" message={t('authoring.scan.unreadText')} />;
  if (question.answerKeys.length > 0)
    return <Notice tone="warning" message={t('errors.questions_invalid')} />;
  if (question.type === 'short') {
    return (
      <Notice
        tone="warning"
        message={t('authoring.review.typeKey')}
        action={{ label: t('authoring.review.addKey'), onPress: onEdit }}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      message={t(
        question.type === 'multi' ? 'authoring.review.pickKeys' : 'authoring.review.pickKey',
      )}
    />
  );
}

/** The question under review. Give it the question's id as `key`. */
export function ReviewCard({
  question,
  number,
  onReviewStateChange,
  onKeysChange,
  onEdit,
}: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const acceptsTaps = useAcceptsTaps();
  // The options stay selectable after the first tap, so that a wrong tap can be corrected.
  const [wasKeyMissing] = useState(question.answerKeys.length === 0);
  const isPending = question.reviewState === 'pending';
  const isValid = isQuestionValid(question);
  const editButton = (
    <Button
      grow
      size="compact"
      variant="secondary"
      icon={Pencil}
      label={t('common.edit')}
      onPress={onEdit}
    />
  );

  return (
    <Card style={!acceptsTaps && styles.inert}>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="caption" color="textMuted" style={styles.caption}>
          {joinDetails(
            number !== null && t('authoring.questionNumber', { number }),
            t(`authoring.sources.${question.source}`),
          )}
        </Text>
        <ReviewStateBadge state={question.reviewState} />
      </Row>
      <QuestionDetails
        question={question}
        onKeysChange={isPending && wasKeyMissing ? onKeysChange : undefined}
      />
      <UncertainWordsNotice words={question.uncertainWords} />
      {isPending && !isValid && <InvalidQuestionNotice question={question} onEdit={onEdit} />}
      <Divider />
      {isPending ? (
        <Row wrap gap="xs">
          <Button
            grow
            size="compact"
            variant="danger"
            icon={X}
            label={t('authoring.review.reject')}
            onPress={() => onReviewStateChange('rejected')}
          />
          {editButton}
          <Button
            grow
            size="compact"
            icon={Check}
            label={t('authoring.review.approve')}
            disabled={!isValid}
            onPress={() => onReviewStateChange('approved')}
          />
        </Row>
      ) : (
        <Row wrap gap="xs">
          <Button
            grow
            size="compact"
            variant="secondary"
            icon={Undo2}
            label={t('authoring.review.reopen')}
            onPress={() => onReviewStateChange('pending')}
          />
          {editButton}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' }, caption: { flexShrink: 1 } });
