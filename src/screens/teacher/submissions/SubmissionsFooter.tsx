import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';

import { listStudentsByStatus } from '../../../../domain/grading/roster';
import { Button } from '../../../components/ui';
import type { TaughtQuiz } from '../../../hooks/grading/useTaughtQuiz';
import { useTranslation } from '../../../i18n/useTranslation';

/** Opens the pending work, or the first held submission once nothing else waits. */
export function SubmissionsFooter({ quiz, roster }: TaughtQuiz): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingCount = listStudentsByStatus(quiz.id, roster, ['submitted']).length;
  const [heldStudent] = listStudentsByStatus(quiz.id, roster, ['held']);

  if (pendingCount === 0 && heldStudent) {
    return (
      <Button
        label={t('grading.submissions.reviewHeld')}
        endIcon={ArrowRight}
        onPress={() =>
          navigation.navigate('Grading', { quizId: quiz.id, userId: heldStudent.userId })
        }
      />
    );
  }
  return (
    <Button
      label={t('grading.submissions.grade', { count: pendingCount })}
      endIcon={ArrowRight}
      onPress={() => navigation.navigate('Grading', { quizId: quiz.id })}
    />
  );
}
