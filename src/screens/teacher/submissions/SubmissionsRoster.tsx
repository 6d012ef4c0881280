import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';

import { listClosingTimes } from '../../../../domain/classroom/assignments';
import type { MembershipDocument } from '../../../../domain/classroom/documents';
import { getQuizProgress } from '../../../../domain/classroom/quizProgress';
import { listStudentsByStatus, type RosterStatus } from '../../../../domain/grading/roster';
import { ReadOnlyNotice } from '../../../components/classroom/ReadOnlyNotice';
import { QuizStats } from '../../../components/grading/QuizStats';
import { RosterCard } from '../../../components/grading/RosterCard';
import { EmptyMessage, Section } from '../../../components/ui';
import { ListScreen } from '../../../components/ui/ListScreen';
import { useLateSubmissions } from '../../../hooks/grading/useLateSubmissions';
import type { TaughtQuiz } from '../../../hooks/grading/useTaughtQuiz';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTranslation } from '../../../i18n/useTranslation';
import { UnsavedMarksNotice } from '../grading/UnsavedMarksNotice';
import { ExtensionSheet } from './ExtensionSheet';
import { MissingHeading } from './MissingHeading';
import { QuizTools } from './QuizTools';
import { SchedulePanel } from './SchedulePanel';
import { SubmissionsFooter } from './SubmissionsFooter';

type RosterRow =
  | { type: 'heading'; status: RosterStatus; studentCount: number }
  | { type: 'student'; student: MembershipDocument };

/** The students who need the teacher's action come first. */
const SECTION_ORDER: readonly RosterStatus[] = ['held', 'submitted', 'missing', 'graded'];

function buildRows({ quiz, roster }: TaughtQuiz): RosterRow[] {
  return SECTION_ORDER.flatMap((status): RosterRow[] => {
    const students = listStudentsByStatus(quiz.id, roster, [status]);
    if (students.length === 0) return [];
    return [
      { type: 'heading', status, studentCount: students.length },
      ...students.map((student): RosterRow => ({ type: 'student', student })),
    ];
  });
}

export function SubmissionsRoster({ taughtQuiz }: { taughtQuiz: TaughtQuiz }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { quiz, className, isArchived, roster } = taughtQuiz;
  const now = useCurrentTime(roster.flatMap((member) => listClosingTimes(quiz, member)));
  const lateSubmissions = useLateSubmissions(quiz.classId, quiz.id).data;
  const progress = getQuizProgress(quiz.id, roster);
  const rows = buildRows(taughtQuiz);
  const [studentToExtend, setStudentToExtend] = useState<MembershipDocument | null>(null);
  const canExtend = !isArchived && (quiz.dueAt !== null || quiz.state === 'closed');

  function renderHeading(status: RosterStatus, studentCount: number): ReactElement {
    const label = t(`grading.statuses.${status}`);
    const title = t('grading.submissions.sectionTitle', { label, studentCount });
    if (status !== 'missing') return <Section title={title} />;
    return <MissingHeading title={title} taughtQuiz={taughtQuiz} now={now} />;
  }

  function renderStudent(student: MembershipDocument): ReactElement {
    const { userId } = student;
    return (
      <RosterCard
        quiz={quiz}
        student={student}
        lateSubmission={lateSubmissions?.find((submission) => submission.userId === userId)}
        now={now}
        onOpenWork={() => navigation.navigate('Grading', { quizId: quiz.id, userId })}
        onExtendDeadline={canExtend ? () => setStudentToExtend(student) : undefined}
      />
    );
  }

  return (
    <ListScreen
      title={quiz.title}
      subtitle={className}
      hero={
        <>
          <SchedulePanel taughtQuiz={taughtQuiz} now={now} />
          <QuizStats progress={progress} />
        </>
      }
      items={rows}
      getItemKey={(row) => (row.type === 'heading' ? row.status : row.student.userId)}
      getItemType={(row) => (row.type === 'heading' ? row.status : row.type)}
      renderItem={(row) =>
        row.type === 'heading'
          ? renderHeading(row.status, row.studentCount)
          : renderStudent(row.student)
      }
      footer={progress.waitingCount > 0 && !isArchived && <SubmissionsFooter {...taughtQuiz} />}
    >
      <ReadOnlyNotice isOnline={isOnline} isArchived={isArchived} />
      <UnsavedMarksNotice quizId={quiz.id} />
      <QuizTools quiz={quiz} />
      {rows.length === 0 && (
        <EmptyMessage
          icon={Users}
          title={t('classroom.members.noStudents')}
          message={t('classroom.members.noStudentsMessage')}
        />
      )}
      {studentToExtend && (
        <ExtensionSheet
          quiz={quiz}
          student={studentToExtend}
          now={now}
          onClose={() => setStudentToExtend(null)}
        />
      )}
    </ListScreen>
  );
}
