import type { ReactElement } from 'react';

import type { StudentWork } from '../../../../domain/grading/studentWork';
import { CommentSheet } from '../../../components/grading/CommentSheet';
import { useRecentComments } from '../../../hooks/grading/useRecentComments';
import { useSaveComment } from '../../../hooks/grading/useSaveComment';

interface CommentEditorProps {
  quizId: string;
  work: StudentWork;
  onClose: () => void;
}

export function CommentEditor({ quizId, work, onClose }: CommentEditorProps): ReactElement {
  const { saveComment, storageError } = useSaveComment(quizId, work);
  const { recordComment } = useRecentComments();

  function finishEditing(comment: string): void {
    recordComment(comment);
    onClose();
  }

  return (
    <CommentSheet
      studentName={work.name}
      savedComment={work.comment}
      error={storageError}
      onSave={saveComment}
      onClose={finishEditing}
    />
  );
}
