import { z } from 'zod/v3';
import { idSchema } from '../../../domain/api/commonFields';
import { questionFormSchema } from '../../../domain/questions/questionForm';
import type { StoreDefinition } from '../storage/store';

const editorStateSchema = z.object({ questionId: idSchema, form: questionFormSchema });

type EditorState = z.infer<typeof editorStateSchema>;

/** The question editor's values. It is open while this is not `null`, after a restart too. */
export function getQuestionEditorStore(quizId: string): StoreDefinition<EditorState | null> {
  return {
    name: `questionEditor/${quizId}`,
    scope: 'durable',
    version: 1,
    schema: editorStateSchema.nullable(),
    defaultValue: null,
  };
}

/** Text that was pasted or typed for import, until its questions are added. */
export function getImportTextStore(quizId: string): StoreDefinition<string> {
  return {
    name: `importText/${quizId}`,
    scope: 'durable',
    version: 1,
    schema: z.string(),
    defaultValue: '',
  };
}
