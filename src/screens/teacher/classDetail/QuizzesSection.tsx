import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import type { MembershipDocument } from '../../../../domain/classroom/documents';
import { getEffectiveQuizState } from '../../../../domain/classroom/quizState';
import { QuizList } from '../../../components/classroom/QuizList';
import { ErrorNotice, Section } from '../../../components/ui';
import { useClassQuizzes } from '../../../hooks/classroom/useClassQuizzes';
import { useCreateDraftQuiz } from '../../../hooks/authoring/useCreateDraftQuiz';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useTranslation } from '../../../i18n/useTranslation';
import { TeacherQuizRow } from './TeacherQuizRow';

interface QuizzesSectionProps {
  classId: string;
  /** `undefined` until every member is loaded. */
  roster: readonly MembershipDocument[] | undefined;
  canCreate: boolean;
}

export function QuizzesSection({ classId, roster, canCreate }: QuizzesSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createDraft = useCreateDraftQuiz();
  const quizzesQuery = useClassQuizzes(classId);
  const quizzes = quizzesQuery.data ?? [];
  const now = useCurrentTime(quizzes.map(({ closesAt }) => closesAt));

  async function openNewQuiz(): Promise<void> {
    const result = await createDraft.run({ classId });
    if (result.ok) navigation.navigate('QuizBuilder', { quizId: result.value });
  }

  const newQuizAction = {
    icon: Plus,
    label: t('classroom.detail.newQuiz'),
    isBusy: createDraft.isPending,
    onPress: openNewQuiz,
  };
  return (
    <Section title={t('classroom.detail.quizzes')} action={canCreate ? newQuizAction : undefined}>
      <ErrorNotice error={createDraft.error} />
      <QuizList query={quizzesQuery} emptyMessage={t('classroom.detail.noQuizzesTeacher')}>
        {quizzes.map((quiz) => (
          <TeacherQuizRow
            key={quiz.id}
            quiz={quiz}
            state={getEffectiveQuizState(quiz, now)}
            roster={roster}
          />
        ))}
      </QuizList>
    </Section>
  );
}
