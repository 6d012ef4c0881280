import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { isActiveStudent, isActiveTeacher } from '../../../../domain/classroom/quizProgress';
import { MemberRow } from '../../../components/classroom/MemberRow';
import {
  IconTile,
  ListRow,
  QueryContent,
  RowGroup,
  Section,
  type QueryState,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n/useTranslation';
import type { FirstMemberPage } from '../../../services/backend';

interface MembersSectionProps {
  classId: string;
  membersQuery: QueryState<FirstMemberPage>;
}

export function MembersSection({ classId, membersQuery }: MembersSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const members = membersQuery.data?.members ?? [];
  const students = members.filter(isActiveStudent);
  return (
    <Section
      title={t('classroom.members.title')}
      action={{
        label: t('classroom.members.seeAll'),
        onPress: () => navigation.navigate('ClassMembers', { classId }),
      }}
    >
      <QueryContent query={membersQuery}>
        {() => (
          <RowGroup>
            {students.length === 0 && (
              <ListRow
                leading={<IconTile icon={UsersRound} size={40} />}
                title={t('classroom.members.noStudents')}
                subtitle={t('classroom.members.noStudentsMessage')}
              />
            )}
            {[...students, ...members.filter(isActiveTeacher)].map((member) => (
              <MemberRow
                key={member.id}
                member={member}
                onPress={() => navigation.navigate('Member', { classId, userId: member.userId })}
              />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  );
}
