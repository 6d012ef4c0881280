import type { ReactElement } from 'react';

import { calculateAverage } from '../../../../domain/classroom/scores';
import { ScoreText } from '../../../components/classroom/ScoreText';
import { ListRow, RowGroup, Section } from '../../../components/ui';
import { useSharedMemberships } from '../../../hooks/classroom/useSharedMemberships';
import { useTranslation } from '../../../i18n/useTranslation';

export function ClassAverages({ userId }: { userId: string }): ReactElement | null {
  const { t } = useTranslation();
  const memberships = useSharedMemberships(userId);
  if (memberships.length === 0) return null;
  return (
    <Section title={t('classroom.member.averages')}>
      <RowGroup>
        {memberships.map(({ id, className, scores }) => (
          <ListRow
            key={id}
            title={className}
            subtitle={t('classroom.members.gradedCount', { count: Object.keys(scores).length })}
            trailing={<ScoreText score={calculateAverage(Object.values(scores))} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
