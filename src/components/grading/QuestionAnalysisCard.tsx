import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, type ReactElement } from 'react';

import type { KeyedQuestion } from '../../../domain/classroom/grading';
import { analyzeQuestion, type QuestionAnalysis } from '../../../domain/grading/questionAnalysis';
import type { StudentWork } from '../../../domain/grading/studentWork';
import { isLowScore } from '../../../domain/insights/scoreBands';
import { formatPercent, joinDetails } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { useColors } from '../../theme';
import { Badge, Button, Card, Column, ProgressBar, Row, Text } from '../ui';
import { QuestionHeading } from './QuestionHeading';
import { AnswerKey, ResponseBesideKey } from './ResponseBesideKey';

interface QuestionAnalysisCardProps {
  question: KeyedQuestion;
  questionCount: number;
  workList: readonly StudentWork[];
  isReadOnly: boolean;
  onCorrectKey: () => void;
  onToggleVoided: () => void;
}

function CorrectShare({ analysis }: { analysis: QuestionAnalysis }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const colors = useColors();
  const { percentCorrect, correctCount, markedCount, unmarkedCount, blankCount } = analysis;
  const isLow = isLowScore(percentCorrect);
  const counts = joinDetails(
    markedCount > 0 && t('grading.correctCount', { correctCount, total: markedCount }),
    blankCount > 0 && t('grading.analysis.blankCount', { blankCount }),
    unmarkedCount > 0 && t('grading.toMarkCount', { unmarkedCount }),
  );
  return (
    <Column>
      {percentCorrect !== null && (
        <Row gap="sm">
          <Text variant="title" color={isLow ? 'warning' : 'primary'}>
            {formatPercent(percentCorrect, language)}
          </Text>
          <Column fill>
            <ProgressBar
              label={t('grading.analysis.shareCorrect')}
              value={percentCorrect}
              total={100}
              color={isLow ? colors.gold : undefined}
            />
          </Column>
        </Row>
      )}
      <Text variant="caption" color="textMuted">
        {counts || t('grading.analysis.noAnswers')}
      </Text>
    </Column>
  );
}

export function QuestionAnalysisCard({
  question,
  questionCount,
  workList,
  isReadOnly,
  onCorrectKey,
  onToggleVoided,
}: QuestionAnalysisCardProps): ReactElement {
  const { t } = useTranslation();
  // Each card analyzes its own question, so a long quiz pays only for the visible ones.
  const analysis = useMemo(() => analyzeQuestion(question, workList), [question, workList]);
  const wrongAnswer = analysis.commonestWrongAnswer;
  return (
    <Card role="group" aria-label={t('grading.questionNumber', { number: question.order + 1 })}>
      {question.voided && (
        <Row>
          <Badge icon={Ban} label={t('quiz.outcomes.voided')} />
        </Row>
      )}
      <QuestionHeading question={question} questionCount={questionCount} />
      <CorrectShare analysis={analysis} />
      {wrongAnswer ? (
        <ResponseBesideKey
          question={question}
          responseLabel={t('grading.analysis.commonestWrong', {
            studentCount: wrongAnswer.studentCount,
          })}
          responses={[wrongAnswer.response]}
          responseColor="danger"
        />
      ) : (
        <AnswerKey question={question} />
      )}
      {!isReadOnly && (
        <Row wrap gap="xs">
          <Button
            grow
            variant="secondary"
            size="compact"
            icon={KeyRound}
            label={t('grading.correction.label')}
            onPress={onCorrectKey}
          />
          <Button
            grow
            variant="secondary"
            size="compact"
            icon={question.voided ? Undo2 : Ban}
            label={t(question.voided ? 'grading.restore.label' : 'grading.void.label')}
            onPress={onToggleVoided}
          />
        </Row>
      )}
    </Card>
  );
}
