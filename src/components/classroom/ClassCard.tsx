import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';

import type { MembershipDocument } from '../../../domain/classroom/documents';
import { calculateAverage } from '../../../domain/classroom/scores';
import { formatPercent, joinDetails } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { Badge, IconTile, ListRow, RowGroup } from '../ui';

const ICONS_BY_ROLE = { teacher: GraduationCap, student: BookOpen };

interface ClassCardProps {
  membership: MembershipDocument;
  dueQuizCount: number;
  onPress: () => void;
}

export function ClassCard({ membership, dueQuizCount, onPress }: ClassCardProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { className, role, classArchived, scores } = membership;
  const average = role === 'student' ? calculateAverage(Object.values(scores)) : null;
  return (
    <RowGroup>
      <ListRow
        leading={
          classArchived ? (
            <IconTile icon={Archive} tone="neutral" />
          ) : (
            <IconTile icon={ICONS_BY_ROLE[role]} />
          )
        }
        title={className}
        subtitle={joinDetails(
          t(`classroom.roles.${role}`),
          classArchived && t('classroom.archived'),
          average !== null && t('classroom.average', { average: formatPercent(average, language) }),
        )}
        trailing={
          dueQuizCount > 0 && (
            <Badge tone="warning" label={t('classroom.toDoCount', { quizCount: dueQuizCount })} />
          )
        }
        onPress={onPress}
      />
    </RowGroup>
  );
}
