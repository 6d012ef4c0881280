import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { GuardianshipDocument } from '../../../../domain/account/documents';
import { getCurrentStreak } from '../../../../domain/practice/streak';
import { Avatar, Badge, ListRow } from '../../../components/ui';
import { useChildProgress } from '../../../hooks/account/useChildProgress';
import { useToday } from '../../../hooks/useToday';
import { joinDetails } from '../../../i18n/format';
import { useTranslation } from '../../../i18n/useTranslation';

export function ChildRow({
  child: { childId, name },
}: {
  child: GuardianshipDocument;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const progress = useChildProgress(childId).data;
  const streakDays = getCurrentStreak(progress?.practiceDays ?? [], today);
  const dueCount = progress?.dueQuizzes.length;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        streakDays > 0 && t('quiz.streak', { count: streakDays }),
        dueCount === 0 && t('account.family.nothingDue'),
      )}
      leading={<Avatar name={name} />}
      trailing={
        dueCount ? (
          <Badge tone="warning" label={t('account.family.dueCount', { count: dueCount })} />
        ) : null
      }
      onPress={() => navigation.navigate('Child', { childId })}
    />
  );
}
