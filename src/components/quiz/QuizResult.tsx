import type { ReactElement, ReactNode } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { SPACING } from '../../theme';
import { ListScreen } from '../ui/ListScreen';
import { AnswerReview, type ReviewedAnswer } from './AnswerReview';
import { ScoreSummary } from './ScoreSummary';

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
  const correctCount = answers.filter(({ outcome }) => outcome === 'correct').length;
  const total = answers.filter(({ outcome }) => outcome !== 'voided').length;
  return (
    <ListScreen
      leading="close"
      onLeadingPress={onClose}
      title={t('quiz.resultTitle')}
      subtitle={quizLabel}
      heroOverlap={SPACING.xxl + SPACING.gutter}
      hero={
        <ScoreSummary
          score={score}
          headline={t('quiz.correctCount', { correctCount, total })}
          learnerName={learnerName}
          streakDays={streakDays}
        />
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
