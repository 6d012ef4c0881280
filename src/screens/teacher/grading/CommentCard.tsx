import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';

import type { StudentWork } from '../../../../domain/grading/studentWork';
import { Button, Card, Chip, ErrorNotice, Row, Section, Text } from '../../../components/ui';
import { useRecentComments } from '../../../hooks/grading/useRecentComments';
import { useSaveComment } from '../../../hooks/grading/useSaveComment';
import { useTranslation } from '../../../i18n/useTranslation';

interface CommentCardProps {
  quizId: string;
  work: StudentWork;
  disabled: boolean;
  onEdit: () => void;
}

export function CommentCard({ quizId, work, disabled, onEdit }: CommentCardProps): ReactElement {
  const { t } = useTranslation();
  const { saveComment, storageError } = useSaveComment(quizId, work);
  const { recentComments, recordComment } = useRecentComments();
  const hasComment = work.comment !== '';
  // Offered only while there is no comment, so that one tap cannot replace typed text.
  const offersRecentComments = !hasComment && !disabled && recentComments.length > 0;

  function reuseComment(comment: string): void {
    recordComment(comment);
    void saveComment(comment);
  }

  return (
    <Section title={t('grading.comment.label')}>
      <Card>
        {hasComment && <Text autoDirection>{work.comment}</Text>}
        {offersRecentComments && (
          <>
            <Text variant="caption" color="textMuted">
              {t('grading.comment.recent')}
            </Text>
            <Row wrap gap="xs">
              {recentComments.map((comment) => (
                <Chip key={comment} label={comment} onPress={() => reuseComment(comment)} />
              ))}
            </Row>
          </>
        )}
        <ErrorNotice error={storageError} />
        <Button
          variant="secondary"
          size="compact"
          icon={MessageSquareText}
          label={t(hasComment ? 'grading.comment.edit' : 'grading.comment.write')}
          disabled={disabled}
          onPress={onEdit}
        />
      </Card>
    </Section>
  );
}
