import type { ReactElement } from 'react';

import type { MembershipDocument } from '../../../domain/classroom/documents';
import { calculateAverage } from '../../../domain/classroom/scores';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { Avatar, ListRow } from '../ui';
import { memoizeControl } from '../ui/memoizeControl';
import { ScoreText } from './ScoreText';

interface MemberRowProps {
  member: MembershipDocument;
  onPress: () => void;
}

export const MemberRow = memoizeControl(function MemberRow({
  member,
  onPress,
}: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const isStudent = member.role === 'student';
  const scores = isStudent ? Object.values(member.scores) : [];
  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={joinDetails(
        t(`classroom.roles.${member.role}`),
        scores.length > 0 && t('classroom.detail.gradedCount', { submissionCount: scores.length }),
      )}
      trailing={isStudent && <ScoreText score={calculateAverage(scores)} />}
      onPress={onPress}
    />
  );
});
