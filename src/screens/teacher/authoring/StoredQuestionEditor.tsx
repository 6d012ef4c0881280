import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { QuestionEditor } from '../../../components/authoring/QuestionEditor';
import { useQuestionEditor } from '../../../hooks/authoring/useQuestionEditor';
import type { DraftProps } from './DraftLoader';

/** Shows the draft's open editor, on the focused screen only. */
export function StoredQuestionEditor({ draft }: DraftProps): ReactElement | null {
  const isFocused = useIsFocused();
  const editor = useQuestionEditor(draft);
  if (!editor || !isFocused) return null;
  return (
    <QuestionEditor
      form={editor.form}
      savedQuestion={editor.savedQuestion}
      storageError={editor.storageError}
      onChange={editor.changeForm}
      onSave={editor.saveQuestion}
      onDiscard={editor.closeEditor}
    />
  );
}
