import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useMemo, useState, type ReactElement } from 'react';

import type { KeyedQuestion } from '../../../../domain/classroom/grading';
import { groupAnswers } from '../../../../domain/grading/answerGroups';
import {
  buildMarkingGroups,
  confirmSuggestions,
  hasUnconfirmedSuggestion,
  markGroup,
} from '../../../../domain/grading/markingGroups';
import { isUnmarked } from '../../../../domain/grading/studentWork';
import { AnswerGroupCard } from '../../../components/grading/AnswerGroupCard';
import { QuestionHeading } from '../../../components/grading/QuestionHeading';
import { Button, Card, ErrorNotice, StatusFooter } from '../../../components/ui';
import { ListScreen } from '../../../components/ui/ListScreen';
import { useQueuedMarks, useSaveMarks } from '../../../hooks/grading/useQueuedMarks';
import type { QuizWork } from '../../../hooks/grading/useQuizWork';
import { useTranslation } from '../../../i18n/useTranslation';
import type { GradingViewProps } from './gradingViewProps';
import { QuizNotices } from './QuizNotices';
import { UnsavedMarksNotice } from './UnsavedMarksNotice';

interface QuestionMarkingProps extends GradingViewProps {
  quizWork: QuizWork;
  question: KeyedQuestion;
  questionsToMark: readonly KeyedQuestion[];
  /** `undefined` opens the review of grades. */
  onSelectQuestion: (questionId: string | undefined) => void;
}

export function QuestionMarking({
  taughtQuiz,
  frame,
  quizWork,
  question,
  questionsToMark,
  onSelectQuestion,
}: QuestionMarkingProps): ReactElement {
  const { t } = useTranslation();
  const { quiz, isArchived } = taughtQuiz;
  const { questions, workList, baseWorkList } = quizWork;
  const { saveMarks, storageError } = useSaveMarks(quiz.id, workList);
  const isSaving = useQueuedMarks(quiz.id) !== undefined;
  const [scrollTargetId, setScrollTargetId] = useState<string>();
  const answerGroups = useMemo(
    () => groupAnswers(question, baseWorkList),
    [question, baseWorkList],
  );

  const groups = buildMarkingGroups(question, answerGroups, workList);
  const members = groups.flatMap((group) => group.members);
  const markedCount = members.filter((work) => !isUnmarked(question, work)).length;
  const suggestionCount = groups.filter(hasUnconfirmedSuggestion).length;
  const stepIndex = questionsToMark.indexOf(question);
  const previousQuestion = questionsToMark[stepIndex - 1];
  const nextQuestion = questionsToMark[stepIndex + 1];

  function getHint(): string {
    if (isSaving) return t('grading.saving.inProgress');
    return t(markedCount === 0 ? 'grading.byQuestion.hint' : 'grading.saving.done');
  }

  function confirmSuggestedMarks(): void {
    void saveMarks(confirmSuggestions(question.id, groups));
    const remainingGroup = groups.find((group) => (group.mark ?? group.suggestedMark) === null);
    setScrollTargetId(remainingGroup?.id);
  }

  return (
    <ListScreen
      {...frame}
      items={groups}
      getItemKey={(group) => group.id}
      scrollTargetKey={scrollTargetId}
      renderItem={(group) => (
        <AnswerGroupCard
          question={question}
          group={group}
          disabled={isArchived}
          onMark={(mark) => saveMarks(markGroup(question.id, group, mark))}
        />
      )}
      footer={
        <>
          <ErrorNotice error={storageError} />
          <UnsavedMarksNotice quizId={quiz.id} />
          {suggestionCount > 0 && !isArchived && (
            <Button
              size="compact"
              icon={CheckCheck}
              label={t('grading.byQuestion.confirm', { count: suggestionCount })}
              onPress={confirmSuggestedMarks}
            />
          )}
          <StatusFooter
            status={t('grading.byQuestion.progress', { markedCount, total: members.length })}
            hint={getHint()}
            action={{
              variant: markedCount < members.length ? 'secondary' : 'primary',
              label: t(nextQuestion ? 'quiz.next' : 'grading.review.title'),
              endIcon: ArrowRight,
              onPress: () => onSelectQuestion(nextQuestion?.id),
            }}
          />
        </>
      }
    >
      <QuizNotices taughtQuiz={taughtQuiz} quizWork={quizWork} />
      <Card>
        <QuestionHeading
          question={question}
          questionCount={questions.length}
          action={
            previousQuestion && {
              icon: ChevronLeft,
              label: t('grading.byQuestion.previous'),
              onPress: () => onSelectQuestion(previousQuestion.id),
            }
          }
        />
      </Card>
    </ListScreen>
  );
}
