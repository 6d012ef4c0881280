import { useState, type ReactElement } from 'react';

import type { KeyEntry } from '../../../../domain/classroom/documents';
import type { KeyedQuestion } from '../../../../domain/classroom/grading';
import { KeyCorrectionSheet } from '../../../components/grading/KeyCorrectionSheet';
import { QuestionAnalysisCard } from '../../../components/grading/QuestionAnalysisCard';
import { ConfirmDialog, Notice } from '../../../components/ui';
import { ListScreen } from '../../../components/ui/ListScreen';
import { useQuizWork } from '../../../hooks/grading/useQuizWork';
import { useScoringMutation } from '../../../hooks/grading/useScoringMutation';
import type { TaughtQuiz } from '../../../hooks/grading/useTaughtQuiz';
import { useTranslation } from '../../../i18n/useTranslation';
import { TeacherFallback } from '../TeacherFallback';
import { QuizNotices } from '../grading/QuizNotices';

interface CorrectionDialog {
  kind: 'key' | 'void' | 'restore';
  question: KeyedQuestion;
}

export function QuestionAnalysisList({ taughtQuiz }: { taughtQuiz: TaughtQuiz }): ReactElement {
  const { t } = useTranslation();
  const { quiz, isArchived } = taughtQuiz;
  const quizWork = useQuizWork(taughtQuiz, null);
  const correctKey = useScoringMutation('correctKey');
  const [dialog, setDialog] = useState<CorrectionDialog | null>(null);
  const [rescoredCount, setRescoredCount] = useState<number | null>(null);
  const frame = { title: t('grading.analysis.title'), subtitle: quiz.title };

  if (!quizWork.data) return <TeacherFallback subject="player" {...frame} query={quizWork} />;
  const { questions, workList } = quizWork.data;
  const heldCount = workList.filter(({ submission }) => submission.held).length;

  function openDialog(nextDialog: CorrectionDialog): void {
    correctKey.reset();
    setRescoredCount(null);
    setDialog(nextDialog);
  }

  async function saveCorrection(questionId: string, changes: Partial<KeyEntry>): Promise<void> {
    const result = await correctKey.run({ quizId: quiz.id, questionId, ...changes });
    if (!result.ok) return;
    setRescoredCount(result.value.rescoredCount);
    setDialog(null);
  }

  function describeRescoring(count: number): string {
    return count === 0
      ? t('grading.correction.saved')
      : t('grading.correction.rescored', { count });
  }

  return (
    <>
      <ListScreen
        {...frame}
        items={questions}
        getItemKey={(question) => question.id}
        renderItem={(question) => (
          <QuestionAnalysisCard
            question={question}
            questionCount={questions.length}
            workList={workList}
            isReadOnly={isArchived}
            onCorrectKey={() => openDialog({ kind: 'key', question })}
            onToggleVoided={() =>
              openDialog({ kind: question.voided ? 'restore' : 'void', question })
            }
          />
        )}
        footer={
          rescoredCount !== null && (
            <Notice tone="success" message={describeRescoring(rescoredCount)} />
          )
        }
      >
        {!correctKey.isPending && <QuizNotices taughtQuiz={taughtQuiz} quizWork={quizWork.data} />}
        {heldCount > 0 && <Notice message={t('grading.analysis.heldExcluded', { heldCount })} />}
      </ListScreen>
      {dialog?.kind === 'key' && (
        <KeyCorrectionSheet
          question={dialog.question}
          questionCount={questions.length}
          isSaving={correctKey.isPending}
          error={correctKey.error}
          onSave={(correction) => saveCorrection(dialog.question.id, correction)}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog && dialog.kind !== 'key' && (
        <ConfirmDialog
          title={t(`grading.${dialog.kind}.title`, { number: dialog.question.order + 1 })}
          message={t(`grading.${dialog.kind}.message`)}
          actions={[
            {
              label: t(`grading.${dialog.kind}.confirm`),
              isBusy: correctKey.isPending,
              onPress: () => saveCorrection(dialog.question.id, { voided: dialog.kind === 'void' }),
            },
          ]}
          error={correctKey.error}
          onCancel={() => setDialog(null)}
        />
      )}
    </>
  );
}
