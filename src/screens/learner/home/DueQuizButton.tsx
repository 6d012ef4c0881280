import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';

import { Button } from '../../../components/ui/core';
import { useDueAssignments } from '../../../hooks/classroom/useAssignments';
import { useTranslation } from '../../../i18n/useTranslation';

/** Opens the quiz that is due soonest. Renders nothing if none is due. */
export function DueQuizButton(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { assignments } = useDueAssignments();
  const [nextAssignment] = assignments;
  if (!nextAssignment) return null;
  return (
    <Button
      variant="heroPrimary"
      size="compact"
      icon={ClipboardList}
      endIcon={ArrowRight}
      label={t('home.openDueQuiz')}
      onPress={() => navigation.navigate('ClassQuiz', { quizId: nextAssignment.quiz.id })}
    />
  );
}
