import { useState, type ReactElement } from 'react';

import {
  findFirstUnmarkedQuestion,
  listQuestionsToMark,
} from '../../../../domain/grading/markingGroups';
import { useQuizWork, type QuizWork } from '../../../hooks/grading/useQuizWork';
import { GradeReview } from './GradeReview';
import type { GradingViewProps } from './gradingViewProps';
import { QuestionMarking } from './QuestionMarking';
import { TeacherFallback } from '../TeacherFallback';

function MarkingSteps(props: GradingViewProps & { quizWork: QuizWork }): ReactElement {
  const { questions, workList } = props.quizWork;
  // `undefined` selects the review, which is the last step.
  const [questionId, setQuestionId] = useState(
    () => findFirstUnmarkedQuestion(questions, workList)?.id,
  );
  const questionsToMark = listQuestionsToMark(questions, workList);
  const question = questionsToMark.find(({ id }) => id === questionId);

  function resumeMarking(): void {
    setQuestionId((findFirstUnmarkedQuestion(questions, workList) ?? questionsToMark[0])?.id);
  }

  return question ? (
    <QuestionMarking
      key={question.id}
      {...props}
      question={question}
      questionsToMark={questionsToMark}
      onSelectQuestion={setQuestionId}
    />
  ) : (
    <GradeReview {...props} onResumeMarking={questionsToMark.length > 0 ? resumeMarking : null} />
  );
}

/** Steps through the short-answer questions, then the review of grades. */
export function GradingByQuestion(props: GradingViewProps): ReactElement {
  const quizWork = useQuizWork(props.taughtQuiz, null);
  if (!quizWork.data) return <TeacherFallback subject="player" {...props.frame} query={quizWork} />;
  return <MarkingSteps {...props} quizWork={quizWork.data} />;
}
