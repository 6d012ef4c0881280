import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createMarkChange, type StudentWork } from '../../../../domain/grading/studentWork';
import { CommentSheet } from '../../../components/grading/CommentSheet';
import { Button, Card, Chip, ErrorNotice, Row, Section, Text } from '../../../components/ui';
import { useSaveMarks } from '../../../hooks/grading/useQueuedMarks';
import { useRecentComments } from '../../../hooks/grading/useRecentComments';

interface CommentCardProps {
  quizId: string;
  work: StudentWork;
  disabled: boolean;
}

export function CommentCard({ quizId, work, disabled }: CommentCardProps): ReactElement {
  const { t } = useTranslation();
  const { saveMarks, storageError } = useSaveMarks(quizId, [work]);
  const { recentComments, recordComment } = useRecentComments();
  const [isEditing, setIsEditing] = useState(false);
  const hasComment = work.comment !== '';
  // Offered only while there is no comment, so that one tap cannot replace typed text.
  const offersRecentComments = !hasComment && !disabled && recentComments.length > 0;

  async function saveComment(comment: string): Promise<boolean> {
    const result = await saveMarks([{ ...createMarkChange(work, {}), comment }]);
    return result.ok;
  }

  function reuseComment(comment: string): void {
    recordComment(comment);
    void saveComment(comment);
  }

  function finishEditing(comment: string): void {
    recordComment(comment);
    setIsEditing(false);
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
          onPress={() => setIsEditing(true)}
        />
      </Card>
      {isEditing && (
        <CommentSheet
          studentName={work.name}
          savedComment={work.comment}
          error={storageError}
          onSave={saveComment}
          onClose={finishEditing}
        />
      )}
    </Section>
  );
}
