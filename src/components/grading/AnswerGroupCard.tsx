import type { ReactElement } from 'react';

import type { KeyedQuestion } from '../../../domain/classroom/grading';
import type { MarkingGroup } from '../../../domain/grading/markingGroups';
import { formatList } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { formatAnswer } from '../quiz/formatAnswer';
import { MarkableResponse } from './MarkableResponse';

const MAX_NAME_COUNT = 4;

interface AnswerGroupCardProps {
  question: KeyedQuestion;
  group: MarkingGroup;
  onMark: (mark: boolean) => void;
  disabled: boolean;
}

export function AnswerGroupCard({
  question,
  group: { variants, members, mark, suggestedMark },
  onMark,
  disabled,
}: AnswerGroupCardProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const shownNames = members.slice(0, MAX_NAME_COUNT).map(({ name }) => name);
  const names = formatList(shownNames, language);
  const otherCount = members.length - shownNames.length;
  const answer = formatAnswer(question.type, variants[0], t, language);
  return (
    <MarkableResponse
      question={question}
      responses={variants}
      responseLabel={t('classroom.detail.studentCount', { count: members.length })}
      markLabel={t('grading.byQuestion.markLabel', { answer })}
      control={{ mark, suggestedMark, onMark, disabled }}
      note={otherCount > 0 ? t('grading.byQuestion.namesAndMore', { names, otherCount }) : names}
    />
  );
}
