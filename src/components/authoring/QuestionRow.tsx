import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { OrderedQuestion } from '../../../domain/classroom/draftChanges';
import { isQuestionValid } from '../../../domain/questions/questionSchema';
import { formatAyahCaption } from '../../../domain/quran/ayahRef';
import { formatNumber } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { SPACING, useColors } from '../../theme';
import { formatAnswer } from '../quiz/formatAnswer';
import {
  Badge,
  Card,
  Column,
  Decoration,
  Divider,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
  useWrappingStyle,
} from '../ui';
import { ReviewStateBadge } from './ReviewStateBadge';

interface QuestionRowProps {
  question: OrderedQuestion;
  index: number;
  isLast: boolean;
  onEdit: (question: OrderedQuestion) => void;
  onMove: (question: OrderedQuestion, targetIndex: number) => void;
  onOpenMenu: (questionId: string) => void;
}

/** One question in the Quiz Builder's list. */
export const QuestionRow = memo(function QuestionRow({
  question,
  index,
  isLast,
  onEdit,
  onMove,
  onOpenMenu,
}: QuestionRowProps): ReactElement {
  const detailsStyle = useWrappingStyle(100);
  const { t } = useTranslation();
  const colors = useColors();
  const { language } = useLocale();
  const { type, prompt, ayah, answerKeys, reviewState } = question;
  const number = index + 1;
  const hasKey = answerKeys.length > 0;
  return (
    <Card style={styles.card}>
      <Touchable
        role="button"
        aria-label={`${t('authoring.builder.editQuestion', { number })}: ${prompt}`}
        onPress={() => onEdit(question)}
        style={styles.summary}
      >
        <Badge tone="success" label={formatNumber(number, language)} />
        <Column fill gap="xxs">
          <Text autoDirection variant="subtitle">
            {prompt}
          </Text>
          {ayah && (
            <Text variant="caption" color="textMuted">
              {formatAyahCaption(ayah.ref, language)}
            </Text>
          )}
          <Text variant="caption" weight="semibold" color={hasKey ? 'primary' : 'warning'}>
            {hasKey
              ? t('authoring.key', { answer: formatAnswer(type, answerKeys, t, language) })
              : t('authoring.noKey')}
          </Text>
        </Column>
        <Decoration>
          <Icon source={Pencil} color={colors.textMuted} size={16} />
        </Decoration>
      </Touchable>
      <Divider />
      <Row wrap justify="flex-end">
        <Row wrap gap="xs" style={detailsStyle}>
          {reviewState === 'pending' ? (
            <ReviewStateBadge state={reviewState} />
          ) : (
            <Text variant="caption" color="textMuted" style={styles.typeLabel}>
              {t(`quiz.types.${type}`)}
            </Text>
          )}
          {reviewState === 'approved' && !isQuestionValid(question) && (
            <Badge tone="danger" label={t('authoring.builder.unfinished')} />
          )}
        </Row>
        <Row style={styles.actions}>
          <IconButton
            variant="plain"
            icon={ArrowUp}
            label={t('authoring.builder.moveUp', { number })}
            disabled={index === 0}
            onPress={() => onMove(question, index - 1)}
          />
          <IconButton
            variant="plain"
            icon={ArrowDown}
            label={t('authoring.builder.moveDown', { number })}
            disabled={isLast}
            onPress={() => onMove(question, index + 1)}
          />
          <IconButton
            variant="plain"
            icon={Ellipsis}
            label={t('authoring.builder.moreActions', { number })}
            onPress={() => onOpenMenu(question.id)}
          />
        </Row>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 2 },
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  typeLabel: { flexShrink: 1 },
  actions: { marginEnd: -SPACING.sm },
});
