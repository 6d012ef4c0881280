import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { Assignment } from '../../../../domain/classroom/assignments';
import { AssignmentBadge } from '../../../components/classroom/AssignmentBadge';
import { formatDueDate, getShortDateStyle } from '../../../components/classroom/formatDueDate';
import { HomeCard, type MovableCardProps } from '../../../components/home/HomeCard';
import { Badge, IconTile, ListRow, RowGroup } from '../../../components/ui/core';
import { useDueAssignments } from '../../../hooks/classroom/useAssignments';
import { useQueuedSubmissions } from '../../../hooks/classroom/useQueuedSubmissions';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { joinDetails } from '../../../i18n/format';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';

const COLLAPSED_ROW_COUNT = 3;

interface QuizRow {
  id: string;
  title: string;
  subtitle?: string;
  trailing: ReactNode;
  onPress: () => void;
}

function DueBadge({ assignment: { status, dueAt } }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const now = useCurrentTime();
  if (dueAt === null) return <AssignmentBadge status={status} />;
  return (
    <Badge
      tone="warning"
      label={formatDueDate(dueAt, t, language, getShortDateStyle(dueAt, now))}
    />
  );
}

/** Submissions that have not reached the server, then the quizzes to take. */
export function AssignedQuizzesCard({ onLongPress }: MovableCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queuedSubmissions = useQueuedSubmissions();
  const { assignments, isLoading, error } = useDueAssignments();
  const [isExpanded, setIsExpanded] = useState(false);

  const rows: QuizRow[] = [
    ...queuedSubmissions.map(({ entryId, quizId, quizTitle, status }) => ({
      id: entryId,
      title: quizTitle,
      trailing: <AssignmentBadge status={status} />,
      onPress: () => navigation.navigate('ClassQuizResult', { quizId }),
    })),
    ...assignments.map((assignment) => ({
      id: assignment.quiz.id,
      title: assignment.quiz.title,
      subtitle: assignment.className,
      trailing: <DueBadge assignment={assignment} />,
      onPress: () => navigation.navigate('ClassQuiz', { quizId: assignment.quiz.id }),
    })),
  ];
  const headerProps = {
    title: t('classroom.home.assigned'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Classes' }),
    onLongPress,
  };

  function getEmptyMessage(): string {
    if (isLoading) return t('common.loading');
    return t(error ? 'common.loadFailed' : 'classroom.home.nothingDue');
  }

  const [firstRow] = rows;
  if (!firstRow)
    return <HomeCard {...headerProps} icon={ClipboardList} subtitle={getEmptyMessage()} />;
  if (rows.length === 1) {
    return (
      <HomeCard
        {...headerProps}
        icon={ClipboardList}
        subtitle={joinDetails(firstRow.title, firstRow.subtitle)}
        trailing={firstRow.trailing}
        onPress={firstRow.onPress}
      />
    );
  }

  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <RowGroup>
      <ListRow
        {...headerProps}
        leading={<IconTile icon={ClipboardList} />}
        subtitle={t('classroom.toDoCount', { quizCount: assignments.length })}
      />
      {visibleRows.map(({ id, ...rowProps }) => (
        <ListRow key={id} {...rowProps} onLongPress={onLongPress} />
      ))}
      {visibleRows.length < rows.length && (
        <ListRow
          title={t('classroom.home.moreCount', { rowCount: rows.length - visibleRows.length })}
          titleColor="primary"
          hasChevron={false}
          onPress={() => setIsExpanded(true)}
          onLongPress={onLongPress}
        />
      )}
    </RowGroup>
  );
}
