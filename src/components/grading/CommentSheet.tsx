import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { commentSchema } from '../../../domain/classroom/classroomFields';
import { useFieldErrorMessage } from '../../i18n/useErrorMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { Button, ErrorNotice, Sheet, TextField } from '../ui';

const AUTOSAVE_DELAY_MS = 800;

interface CommentSheetProps {
  studentName: string;
  savedComment: string;
  /** The failure of the latest save. */
  error: unknown;
  /** Resolves to whether `comment` was stored. */
  onSave: (comment: string) => Promise<boolean>;
  /** Receives the final comment. */
  onClose: (comment: string) => void;
}

/** Saves during pauses in typing and on closing. Render it only while it is open. */
export function CommentSheet({
  studentName,
  savedComment,
  error,
  onSave,
  onClose,
}: CommentSheetProps): ReactElement {
  const { t } = useTranslation();
  const getFieldErrorMessage = useFieldErrorMessage();
  const [text, setText] = useState(savedComment);
  const { data: comment, error: validationError } = commentSchema.safeParse(text);

  async function saveComment(): Promise<boolean> {
    if (comment === undefined) return false;
    return comment === savedComment || onSave(comment);
  }

  async function saveAndClose(): Promise<void> {
    if (comment !== undefined && (await saveComment())) onClose(comment);
  }

  const autosaveComment = useEffectEvent(saveComment);
  useEffect(() => {
    const timer = setTimeout(() => void autosaveComment(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <Sheet
      title={t('grading.comment.title', { name: studentName })}
      onClose={saveAndClose}
      footer={
        <>
          <ErrorNotice
            error={error}
            action={{ label: t('grading.discard'), onPress: () => onClose(savedComment) }}
          />
          <Button label={t('common.done')} onPress={saveAndClose} />
        </>
      }
    >
      <TextField
        multiline
        autoFocus
        label={t('grading.comment.label')}
        hint={t('grading.comment.hint')}
        error={getFieldErrorMessage(validationError?.issues[0]?.message)}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
