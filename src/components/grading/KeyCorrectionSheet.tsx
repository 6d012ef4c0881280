import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import type { KeyedQuestion } from '../../../domain/classroom/grading';
import {
  createKeyCorrectionSchema,
  toKeyCorrectionForm,
  type KeyCorrection,
} from '../../../domain/grading/keyCorrection';
import { useFieldErrorMessage } from '../../i18n/useErrorMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { ResponseInput } from '../quiz/ResponseInput';
import { Button, ErrorNotice, Field, Notice, Sheet, Text, TextField } from '../ui';
import { FormTextField } from '../ui/FormTextField';
import { QuestionHeading } from './QuestionHeading';

interface KeyCorrectionSheetProps {
  question: KeyedQuestion;
  questionCount: number;
  isSaving: boolean;
  error: unknown;
  onSave: (correction: KeyCorrection) => void;
  onClose: () => void;
}

/** Edits a published question's key and explanation. Render it only while it is open. */
export function KeyCorrectionSheet({
  question,
  questionCount,
  isSaving,
  error,
  onSave,
  onClose,
}: KeyCorrectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const getFieldErrorMessage = useFieldErrorMessage();
  const [isDiscardOffered, setIsDiscardOffered] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: standardSchemaResolver(createKeyCorrectionSchema(question.type)),
    defaultValues: toKeyCorrectionForm(question),
  });
  const {
    field: { value: answerKeys, onChange },
    fieldState,
  } = useController({ control, name: 'answerKeys' });
  const keyError = getFieldErrorMessage(fieldState.error?.message);
  const submitForm = handleSubmit((correction) => onSave(correction));

  function requestClose(): void {
    if (isDirty) setIsDiscardOffered(true);
    else onClose();
  }

  return (
    <Sheet
      title={t('grading.correction.label')}
      onClose={requestClose}
      footer={
        <>
          <ErrorNotice error={error} />
          {isDiscardOffered && !isSaving && (
            <Notice
              tone="warning"
              message={t('grading.correction.discardQuestion')}
              action={{ label: t('grading.discard'), onPress: onClose }}
            />
          )}
          <Button label={t('grading.correction.save')} isBusy={isSaving} onPress={submitForm} />
        </>
      }
    >
      <QuestionHeading question={question} questionCount={questionCount} />
      {question.type === 'short' ? (
        <TextField
          multiline
          autoCorrect={false}
          autoCapitalize="none"
          label={t('grading.correction.acceptedAnswers')}
          hint={t('grading.correction.acceptedAnswersHint')}
          error={keyError}
          value={String(answerKeys)}
          onChangeText={onChange}
        />
      ) : (
        <Field label={t('grading.correction.correctAnswer')} error={keyError}>
          <ResponseInput
            question={question}
            response={answerKeys}
            onChange={onChange}
            onSubmitEditing={submitForm}
          />
        </Field>
      )}
      <FormTextField
        multiline
        control={control}
        name="explanation"
        label={t('grading.correction.explanation')}
        hint={t('grading.correction.explanationHint')}
      />
      <Text variant="caption" color="textBody">
        {t('grading.correction.message')}
      </Text>
    </Sheet>
  );
}
