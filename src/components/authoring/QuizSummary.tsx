import type { ReactElement } from 'react';

import type { QuizSettings } from '../../../domain/classroom/documents';
import { formatDate } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { TopicBadge } from '../topics/TopicBadge';
import { Badge, Card, Row, Text } from '../ui';

/** A quiz's settings, read-only. */
export function QuizSummary({ settings }: { settings: QuizSettings }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { title, topicId, difficulty, dueAt } = settings;
  return (
    <Card>
      <Text variant="subtitle">{title.trim() || t('authoring.builder.untitled')}</Text>
      <Row wrap gap="xs">
        {topicId && <TopicBadge topicId={topicId} />}
        <Badge label={t(`quiz.difficulties.${difficulty}`)} />
        <Badge
          label={
            dueAt === null
              ? t('authoring.publish.noDueDate')
              : t('authoring.builder.due', { date: formatDate(dueAt, 'dateTime', language) })
          }
        />
      </Row>
    </Card>
  );
}
