import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { useColors } from '../../theme';
import { Badge, Column, Row, Text, useWrappingStyle } from '../ui';
import { ScoreRing } from './ScoreRing';

const HIGH_SCORE = 80;
const MEDIUM_SCORE = 50;

function getPraiseLevel(score: number): 'high' | 'medium' | 'low' {
  if (score >= HIGH_SCORE) return 'high';
  return score >= MEDIUM_SCORE ? 'medium' : 'low';
}

interface ScoreSummaryProps {
  /** 0–100. */
  score: number;
  /** The score in words, such as "4 of 5 correct". */
  headline: string;
  /** Omitted for a guest. */
  learnerName?: string;
  streakDays: number;
}

/** The hero of a result: the score ring, a word of praise and the streak. */
export function ScoreSummary({
  score,
  headline,
  learnerName,
  streakDays,
}: ScoreSummaryProps): ReactElement {
  const summaryStyle = useWrappingStyle(140);
  const { t } = useTranslation();
  const colors = useColors();
  const praise = t(`quiz.praise.${getPraiseLevel(score)}`);
  return (
    <Row wrap gap="gutter">
      <ScoreRing score={score} />
      <Column gap="xxs" style={summaryStyle}>
        <Text variant="italicSmall" color="onHeroAccent">
          {learnerName ? t('quiz.praiseWithName', { praise, name: learnerName }) : praise}
        </Text>
        <Text variant="title" color="onHero">
          {headline}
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
  );
}
