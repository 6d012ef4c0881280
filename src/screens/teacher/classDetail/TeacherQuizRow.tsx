import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import { memo, type ReactElement } from 'react';

import type { WithId } from '../../../../domain/api/collections';
import type {
  MembershipDocument,
  QuizDocument,
  QuizState,
} from '../../../../domain/classroom/documents';
import { getQuizProgress } from '../../../../domain/classroom/quizProgress';
import { formatDueDate } from '../../../components/classroom/formatDueDate';
import { Badge, ListRow, type IconSource } from '../../../components/ui';
import { usePendingQuestionCount } from '../../../hooks/classroom/useClassQuizzes';
import { formatPercent, joinDetails } from '../../../i18n/format';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';
import type { Tone } from '../../../theme';

const APPEARANCE_BY_STATE: Record<QuizState, { tone: Tone; icon: IconSource }> = {
  draft: { tone: 'warning', icon: Pencil },
  published: { tone: 'success', icon: Send },
  closed: { tone: 'neutral', icon: Lock },
};

interface TeacherQuizRowProps {
  quiz: WithId<QuizDocument>;
  /** From `getEffectiveQuizState`. */
  state: QuizState;
  /** `undefined` until every member is loaded. */
  roster: readonly MembershipDocument[] | undefined;
}

export const TeacherQuizRow = memo(function TeacherQuizRow({
  quiz,
  state,
  roster,
}: TeacherQuizRowProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const navigation = useNavigation();
  const pendingCount = usePendingQuestionCount(quiz);
  const isDraft = state === 'draft';

  function describeDraft(): string {
    if (pendingCount === 0) return t('classroom.detail.draftHint');
    return t('classroom.detail.toReviewCount', { count: pendingCount });
  }

  function describeProgress(): string {
    const { handedInCount, waitingCount, average } = getQuizProgress(quiz.id, roster ?? []);
    const isFullyGraded = handedInCount > 0 && waitingCount === 0;
    const dueText = state === 'published' ? formatDueDate(quiz.dueAt, t, language) : '';
    const progressText = joinDetails(
      state === 'closed' && roster && handedInCount === 0 && t('classroom.detail.nothingHandedIn'),
      waitingCount > 0 && t('classroom.toGradeCount', { submissionCount: waitingCount }),
      isFullyGraded && t('classroom.detail.gradedCount', { submissionCount: handedInCount }),
      average !== null && t('classroom.average', { average: formatPercent(average, language) }),
    );
    return `${dueText}\n${progressText}`.trim();
  }

  return (
    <ListRow
      title={quiz.title.trim() || t('classroom.detail.untitledQuiz')}
      subtitle={isDraft ? describeDraft() : describeProgress()}
      trailing={
        <Badge {...APPEARANCE_BY_STATE[state]} label={t(`classroom.quizStates.${state}`)} />
      }
      onPress={() =>
        navigation.navigate(isDraft ? 'QuizBuilder' : 'Submissions', { quizId: quiz.id })
      }
    />
  );
});
