import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import type { MembershipDocument } from '../../../domain/classroom/documents';
import { isActiveTeacher } from '../../../domain/classroom/quizProgress';
import { ClassCard } from '../../components/classroom/ClassCard';
import { ReadOnlyNotice } from '../../components/classroom/ReadOnlyNotice';
import { HomeCard } from '../../components/home/HomeCard';
import {
  Button,
  Card,
  EmptyMessage,
  QueryContent,
  Row,
  Screen,
  Section,
} from '../../components/ui';
import { useDueAssignments } from '../../hooks/classroom/useAssignments';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMemberships } from '../../hooks/useMemberships';
import { useAccount } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/useTranslation';

/** An account with no class has no role yet, so an adult sees both roles' prompts. */
function NoClasses({ isAdult }: { isAdult: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Card>
        <EmptyMessage
          icon={UsersRound}
          title={t('classroom.empty.studentTitle')}
          message={t('classroom.empty.studentMessage')}
        />
      </Card>
      {isAdult && (
        <HomeCard
          icon={GraduationCap}
          title={t('classroom.empty.teacherTitle')}
          subtitle={t('classroom.empty.teacherMessage')}
          onPress={() => navigation.navigate('CreateClass')}
        />
      )}
    </>
  );
}

function ClassList({ memberships }: { memberships: MembershipDocument[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { assignments } = useDueAssignments();
  const archivedMemberships = memberships.filter(({ classArchived }) => classArchived);

  function renderClass(membership: MembershipDocument): ReactElement {
    const { classId } = membership;
    return (
      <ClassCard
        key={classId}
        membership={membership}
        dueQuizCount={assignments.filter(({ quiz }) => quiz.classId === classId).length}
        onPress={() => navigation.navigate('ClassDetail', { classId })}
      />
    );
  }

  return (
    <>
      {memberships.filter(({ classArchived }) => !classArchived).map(renderClass)}
      {archivedMemberships.length > 0 && (
        <Section title={t('classroom.archivedClasses')}>
          {archivedMemberships.map(renderClass)}
        </Section>
      )}
    </>
  );
}

export function ClassesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdult = useAccount().kind === 'adult';
  const isOnline = useIsOnline();
  const membershipsQuery = useMemberships();
  const isTeacher = membershipsQuery.data?.some(isActiveTeacher) ?? false;
  return (
    <Screen
      leading="none"
      title={t('classroom.classes')}
      onRefresh={membershipsQuery.refetch}
      footer={
        <Row wrap gap="sm">
          {isAdult && (
            <Button
              grow
              variant={isTeacher ? 'primary' : 'secondary'}
              label={t('classroom.create.title')}
              disabled={!isOnline}
              onPress={() => navigation.navigate('CreateClass')}
            />
          )}
          <Button
            grow
            variant={isTeacher ? 'secondary' : 'primary'}
            label={t('classroom.join.title')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('JoinClass')}
          />
        </Row>
      }
    >
      <ReadOnlyNotice isOnline={isOnline} />
      <QueryContent query={membershipsQuery}>
        {(memberships) =>
          memberships.length > 0 ? (
            <ClassList memberships={memberships} />
          ) : (
            <NoClasses isAdult={isAdult} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
