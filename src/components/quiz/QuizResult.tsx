import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING, useColors } from '../../theme';
import { Badge, Column, Row, Text } from '../ui';
import { ListScreen } from '../ui/ListScreen';
import { AnswerReview, type ReviewedAnswer } from './AnswerReview';
import { ScoreRing } from './ScoreRing';

const HIGH_SCORE = 80;
const MEDIUM_SCORE = 50;

function getScoreBand(score: number): 'high' | 'medium' | 'low' {
  if (score >= HIGH_SCORE) return 'high';
  return score >= MEDIUM_SCORE ? 'medium' : 'low';
}

interface QuizResultProps {
  quizLabel: string;
  /** Omitted for a guest. */
  learnerName?: string;
  /** 0–100. */
  score: number;
  answers: readonly ReviewedAnswer[];
  streakDays?: number;
  footer: ReactNode;
  onClose?: () => void;
  /** Cards shown before the answers, such as the teacher's comment. */
  children?: ReactNode;
}

/** The result screen of a sample, self or class quiz. */
export function QuizResult({
  quizLabel,
  learnerName,
  score,
  answers,
  streakDays = 0,
  footer,
  onClose,
  children,
}: QuizResultProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const correctCount = answers.filter(({ outcome }) => outcome === 'correct').length;
  const total = answers.filter(({ outcome }) => outcome !== 'voided').length;
  const praise = t(`quiz.praise.${getScoreBand(score)}`);
  return (
    <ListScreen
      leading="close"
      onLeadingPress={onClose}
      title={t('quiz.resultTitle')}
      subtitle={quizLabel}
      heroOverlap={SPACING.xxl + SPACING.gutter}
      hero={
        <Row wrap gap="gutter">
          <ScoreRing score={score} />
          <Column gap="xxs" style={styles.summary}>
            <Text variant="italicSmall" color="onHeroAccent">
              {learnerName ? t('quiz.praiseWithName', { praise, name: learnerName }) : praise}
            </Text>
            <Text variant="title" color="onHero">
              {t('quiz.correctCount', { correctCount, total })}
            </Text>
            {streakDays > 0 && (
              <Row>
                <Badge
                  icon={Flame}
                  tone={{ foreground: colors.goldText, background: colors.goldTint }}
                  label={t('quiz.streak', { count: streakDays })}
                />
              </Row>
            )}
          </Column>
        </Row>
      }
      items={answers}
      getItemKey={({ question }) => question.id}
      renderItem={(answer) => <AnswerReview {...answer} />}
      footer={footer}
    >
      {children}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, flexShrink: 1, flexBasis: 140 } });
