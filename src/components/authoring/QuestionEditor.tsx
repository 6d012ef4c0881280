import { useState, type ReactElement } from 'react';

import type { DraftQuestion } from '../../../domain/classroom/documents';
import { QUESTION_TYPES, type QuestionContent } from '../../../domain/questions/question';
import {
  areFormsEqual,
  changeQuestionType,
  EMPTY_QUESTION_FORM,
  parseQuestionForm,
  toQuestionForm,
  type QuestionForm,
} from '../../../domain/questions/questionForm';
import { useFieldErrorMessage } from '../../i18n/useErrorMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { TopicSelectField } from '../topics/TopicSelectField';
import {
  Button,
  Chip,
  Column,
  ErrorNotice,
  Notice,
  Progressive,
  Row,
  Sheet,
  Text,
  TextField,
} from '../ui';
import { AnswerFields } from './AnswerFields';
import { AyahField } from './AyahField';
import { UncertainWordsNotice } from './UncertainWordsNotice';

interface QuestionEditorProps {
  form: QuestionForm;
  /** The question as it is saved, or `undefined` for a new one. */
  savedQuestion: DraftQuestion | undefined;
  storageError: unknown;
  onChange: (form: QuestionForm) => void;
  onSave: (question: QuestionContent) => void;
  onDiscard: () => void;
}

/** Edits one question of any type. The caller holds `form`, so that it can outlive the process. */
export function QuestionEditor({
  form,
  savedQuestion,
  storageError,
  onChange,
  onSave,
  onDiscard,
}: QuestionEditorProps): ReactElement {
  const { t } = useTranslation();
  const getFieldErrorMessage = useFieldErrorMessage();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { question, errors } = parseQuestionForm(form);

  function getError(path: string): string | undefined {
    return isSubmitted ? getFieldErrorMessage(errors[path]) : undefined;
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (question) onSave(question);
  }

  function requestClose(): void {
    const savedForm = savedQuestion
      ? toQuestionForm(savedQuestion)
      : { ...EMPTY_QUESTION_FORM, type: form.type };
    if (areFormsEqual(form, savedForm)) onDiscard();
    else setIsConfirmingDiscard(true);
  }

  // The confirmation is inline, so that discarding never has to dismiss two stacked modals.
  const discardFooter = (
    <>
      <Text role="alert" variant="subtitle">
        {t('authoring.editor.discardQuestion')}
      </Text>
      <Row wrap gap="sm">
        <Button grow variant="danger" label={t('authoring.editor.discard')} onPress={onDiscard} />
        <Button
          grow
          label={t('authoring.editor.keepEditing')}
          onPress={() => setIsConfirmingDiscard(false)}
        />
      </Row>
    </>
  );
  const saveFooter = (
    <>
      <ErrorNotice error={storageError} />
      {isSubmitted && !question && (
        <Notice tone="danger" message={t('authoring.editor.hasErrors')} />
      )}
      <Button label={t('authoring.editor.save')} onPress={submitForm} />
    </>
  );

  return (
    <Sheet
      title={t(savedQuestion ? 'authoring.editor.editTitle' : 'authoring.editor.newTitle')}
      onClose={requestClose}
      footer={isConfirmingDiscard ? discardFooter : saveFooter}
    >
      <Progressive initialCount={3}>
        <UncertainWordsNotice words={savedQuestion?.uncertainWords ?? []} />
        <Row wrap gap="xs" role="radiogroup" aria-label={t('authoring.editor.type')}>
          {QUESTION_TYPES.map((type) => (
            <Chip
              key={type}
              role="radio"
              label={t(`quiz.types.${type}`)}
              isSelected={form.type === type}
              onPress={() => onChange(changeQuestionType(form, type))}
            />
          ))}
        </Row>
        <TextField
          multiline
          label={t('authoring.editor.prompt')}
          value={form.prompt}
          error={getError('prompt')}
          onChangeText={(prompt) => onChange({ ...form, prompt })}
        />
        <AyahField value={form.ayah} onChange={(ayah) => onChange({ ...form, ayah })} />
        <AnswerFields form={form} onChange={onChange} getError={getError} />
        <TextField
          multiline
          label={t('authoring.editor.explanation')}
          hint={t('authoring.editor.explanationHint')}
          value={form.explanation}
          error={getError('explanation')}
          onChangeText={(explanation) => onChange({ ...form, explanation })}
        />
        <Column>
          <TopicSelectField
            value={form.topicId}
            placeholder={t('authoring.editor.quizTopic')}
            onChange={(topicId) => onChange({ ...form, topicId })}
          />
          {form.topicId && (
            <Row>
              <Button
                variant="link"
                label={t('authoring.editor.useQuizTopic')}
                onPress={() => onChange({ ...form, topicId: null })}
              />
            </Row>
          )}
        </Column>
      </Progressive>
    </Sheet>
  );
}
