import type { ReactElement } from 'react';

import { getAutoMark, type KeyedQuestion } from '../../../domain/classroom/grading';
import { getCurrentMark, getResponse, type StudentWork } from '../../../domain/grading/studentWork';
import { suggestMark } from '../../../domain/grading/suggestMark';
import { isAnswered } from '../../../domain/questions/questionTypes';
import { useTranslation } from '../../i18n/useTranslation';
import { Divider } from '../ui';
import { MarkableResponse } from './MarkableResponse';
import { QuestionHeading } from './QuestionHeading';

interface StudentAnswerCardProps {
  question: KeyedQuestion;
  questionCount: number;
  work: StudentWork;
  onMark: (mark: boolean) => void;
  disabled: boolean;
}

export function StudentAnswerCard({
  question,
  questionCount,
  work,
  onMark,
  disabled,
}: StudentAnswerCardProps): ReactElement {
  const { t } = useTranslation();
  const response = getResponse(question, work.submission);
  const mark = getCurrentMark(question, work);
  const suggestedMark = mark === null ? suggestMark(question, response) : null;

  function getNote(): string {
    const autoMark = getAutoMark(question, response);
    if (autoMark === null || question.voided) return '';
    return t(autoMark === mark ? 'grading.byStudent.autoScored' : 'grading.byStudent.overridden');
  }

  return (
    <MarkableResponse
      question={question}
      responses={[response]}
      responseLabel={t('grading.byStudent.answer')}
      responseColor={isAnswered(response) ? 'text' : 'textMuted'}
      markLabel={t('grading.byStudent.markLabel', { number: question.order + 1 })}
      control={question.voided ? null : { mark, suggestedMark, onMark, disabled }}
      note={getNote()}
    >
      <QuestionHeading question={question} questionCount={questionCount} />
      <Divider />
    </MarkableResponse>
  );
}
