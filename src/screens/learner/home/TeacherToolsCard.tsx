import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { MembershipDocument } from '../../../../domain/classroom/documents';
import { isActiveTeacher } from '../../../../domain/classroom/quizProgress';
import { HomeCard, type MovableCardProps } from '../../../components/home/HomeCard';
import { Badge, IconTile, ListRow, RowGroup, Sheet } from '../../../components/ui/core';
import { useUngradedCounts } from '../../../hooks/classroom/useUngradedCounts';
import { useCreateDraftQuiz } from '../../../hooks/authoring/useCreateDraftQuiz';
import { useMemberships } from '../../../hooks/useMemberships';
import { useAccount } from '../../../hooks/useSession';
import { useErrorMessage } from '../../../i18n/useErrorMessage';
import { useTranslation } from '../../../i18n/useTranslation';
import { useColors } from '../../../theme';

interface TaughtClassesProps extends MovableCardProps {
  /** Teacher memberships of classes that are not archived. At least one. */
  memberships: readonly MembershipDocument[];
}

/** Creates a draft, after asking for its class if there are several. */
function NewQuizRow({ memberships, onLongPress }: TaughtClassesProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const createDraft = useCreateDraftQuiz();
  const [isChoosingClass, setIsChoosingClass] = useState(false);
  const onlyClassId = memberships.length === 1 ? memberships[0]?.classId : undefined;

  async function openNewQuiz(classId: string): Promise<void> {
    setIsChoosingClass(false);
    const result = await createDraft.run({ classId });
    if (result.ok) navigation.navigate('QuizBuilder', { quizId: result.value });
  }

  return (
    <>
      <ListRow
        title={t('classroom.detail.newQuiz')}
        titleColor="primary"
        subtitle={createDraft.error ? getErrorMessage(createDraft.error) : undefined}
        trailing={createDraft.isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
        onPress={() => (onlyClassId ? openNewQuiz(onlyClassId) : setIsChoosingClass(true))}
        onLongPress={onLongPress}
      />
      {isChoosingClass && (
        <Sheet title={t('classroom.home.chooseClass')} onClose={() => setIsChoosingClass(false)}>
          <RowGroup>
            {memberships.map(({ classId, className }) => (
              <ListRow key={classId} title={className} onPress={() => openNewQuiz(classId)} />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

function TaughtClassesCard({ memberships, onLongPress }: TaughtClassesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ungradedCounts = useUngradedCounts(memberships.map(({ classId }) => classId));
  const classesToGrade = memberships
    .map((membership, index) => ({ ...membership, submissionCount: ungradedCounts[index] ?? 0 }))
    .filter(({ submissionCount }) => submissionCount > 0);
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={GraduationCap} />}
        title={t('classroom.home.teacherTools')}
        subtitle={
          ungradedCounts.every((count) => count === 0)
            ? t('classroom.home.nothingToGrade')
            : t('classroom.home.classCount', { count: memberships.length })
        }
        onPress={() => navigation.navigate('Tabs', { screen: 'Classes' })}
        onLongPress={onLongPress}
      />
      {classesToGrade.map(({ classId, className, submissionCount }) => (
        <ListRow
          key={classId}
          title={className}
          trailing={
            <Badge tone="warning" label={t('classroom.toGradeCount', { submissionCount })} />
          }
          onPress={() => navigation.navigate('ClassDetail', { classId })}
          onLongPress={onLongPress}
        />
      ))}
      <NewQuizRow memberships={memberships} onLongPress={onLongPress} />
    </RowGroup>
  );
}

/** Renders nothing for a child account, which cannot teach. */
export function TeacherToolsCard({ onLongPress }: MovableCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { data: memberships, error } = useMemberships();
  const teacherMemberships = (memberships ?? []).filter(isActiveTeacher);
  const currentMemberships = teacherMemberships.filter(({ classArchived }) => !classArchived);

  function getEmptyMessage(): string {
    if (!memberships) return t(error ? 'common.loadFailed' : 'common.loading');
    return t(
      teacherMemberships.length > 0 ? 'classroom.create.title' : 'classroom.empty.teacherTitle',
    );
  }

  if (account.kind === 'child') return null;
  if (currentMemberships.length > 0) {
    return <TaughtClassesCard memberships={currentMemberships} onLongPress={onLongPress} />;
  }
  return (
    <HomeCard
      icon={GraduationCap}
      title={t('classroom.home.teacherTools')}
      subtitle={getEmptyMessage()}
      onPress={() => navigation.navigate('CreateClass')}
      onLongPress={onLongPress}
    />
  );
}
