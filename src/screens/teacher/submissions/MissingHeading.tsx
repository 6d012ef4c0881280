import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';

import { getEffectiveQuizState, wasRemindedRecently } from '../../../../domain/classroom/quizState';
import { ErrorNotice, Notice, Section, type ButtonProps } from '../../../components/ui';
import type { TaughtQuiz } from '../../../hooks/grading/useTaughtQuiz';
import { useFunctionMutation } from '../../../hooks/useFunctionMutation';
import { formatDate } from '../../../i18n/format';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';

interface MissingHeadingProps {
  title: string;
  taughtQuiz: TaughtQuiz;
  now: number;
}

/** The heading of the students who have not handed in, with Remind while they still can. */
export function MissingHeading({ title, taughtQuiz, now }: MissingHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { quiz, isArchived } = taughtQuiz;
  const sendReminders = useFunctionMutation('sendReminders');

  if (isArchived || getEffectiveQuizState(quiz, now) === 'closed') return <Section title={title} />;
  if (quiz.remindedAt !== null && wasRemindedRecently(quiz, now)) {
    const date = formatDate(quiz.remindedAt, 'dateTime', language);
    return (
      <Section title={title}>
        <Notice icon={BellRing} message={t('grading.submissions.reminded', { date })} />
      </Section>
    );
  }

  const action: ButtonProps = {
    label: t('grading.submissions.remind'),
    icon: BellRing,
    isBusy: sendReminders.isPending,
    onPress: () => sendReminders.run({ quizId: quiz.id }),
  };
  return (
    <Section title={title} action={action}>
      <ErrorNotice error={sendReminders.error} />
    </Section>
  );
}
