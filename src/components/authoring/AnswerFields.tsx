import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QUESTION_LIMITS, type QuestionType } from '../../../domain/questions/question';
import {
  EMPTY_OPTION,
  markCorrectOption,
  type QuestionForm,
} from '../../../domain/questions/questionForm';
import { MIN_OPTION_COUNT } from '../../../domain/questions/questionSchema';
import { TRUE_FALSE_VALUES } from '../../../domain/questions/questionTypes';
import { useTranslation } from '../../i18n/useTranslation';
import { SPACING } from '../../theme';
import {
  Button,
  ChoiceCard,
  Column,
  Field,
  IconButton,
  Row,
  Text,
  TextField,
  Touchable,
} from '../ui';
import { SelectionMark } from '../ui/SelectionMark';

interface AnswerFieldsProps {
  form: QuestionForm;
  onChange: (form: QuestionForm) => void;
  /** The translated error at a path of `QuestionFormErrors`. */
  getError: (path: string) => string | undefined;
}

function replaceItem<Item>(items: readonly Item[], replacedIndex: number, newItem: Item): Item[] {
  return items.map((item, index) => (index === replacedIndex ? newItem : item));
}

function removeItem<Item>(items: readonly Item[], removedIndex: number): Item[] {
  return items.filter((_item, index) => index !== removedIndex);
}

function OptionFields({ form, onChange, getError }: AnswerFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { options } = form;
  const role = form.type === 'multi' ? 'checkbox' : 'radio';
  return (
    <Column gap="sm">
      <Field
        label={t('quiz.options')}
        hint={t(form.type === 'multi' ? 'authoring.editor.markAll' : 'authoring.editor.markOne')}
        error={getError('options') ?? getError('answerKeys')}
      >
        {null}
      </Field>
      {options.map((option, index) => (
        <TextField
          key={index}
          isLabelHidden
          label={t('authoring.editor.option', { number: index + 1 })}
          placeholder={t('authoring.editor.option', { number: index + 1 })}
          value={option.text}
          error={getError(`options.${index}`)}
          autoCorrect={false}
          onChangeText={(text) =>
            onChange({ ...form, options: replaceItem(options, index, { ...option, text }) })
          }
          style={styles.optionInput}
          leading={
            <Touchable
              role={role}
              aria-checked={option.isCorrect}
              aria-label={t('authoring.editor.optionIsCorrect', { number: index + 1 })}
              onPress={() => onChange(markCorrectOption(form, index))}
              style={styles.keyControl}
            >
              <SelectionMark role={role} isSelected={option.isCorrect} />
            </Touchable>
          }
          trailing={
            options.length > MIN_OPTION_COUNT && (
              <IconButton
                variant="plain"
                icon={X}
                label={t('authoring.editor.removeOption', { number: index + 1 })}
                onPress={() => onChange({ ...form, options: removeItem(options, index) })}
              />
            )
          }
        />
      ))}
      {options.length < QUESTION_LIMITS.optionCount && (
        <Row>
          <Button
            variant="link"
            icon={Plus}
            label={t('authoring.editor.addOption')}
            onPress={() => onChange({ ...form, options: [...options, EMPTY_OPTION] })}
          />
        </Row>
      )}
    </Column>
  );
}

function TrueFalseFields({ form, onChange, getError }: AnswerFieldsProps): ReactElement {
  const { t } = useTranslation();
  const label = t('authoring.editor.correctAnswer');
  return (
    <Field label={label} error={getError('answerKeys')}>
      <Column gap="xs" role="radiogroup" aria-label={label}>
        {TRUE_FALSE_VALUES.map((truthValue) => (
          <ChoiceCard
            key={truthValue}
            role="radio"
            isSelected={form.truthValue === truthValue}
            onPress={() => onChange({ ...form, truthValue })}
          >
            <Text variant="subtitle">{t(`quiz.${truthValue}`)}</Text>
          </ChoiceCard>
        ))}
      </Column>
    </Field>
  );
}

function AcceptedAnswerFields({ form, onChange, getError }: AnswerFieldsProps): ReactElement {
  const { t } = useTranslation();
  const answers = form.acceptedAnswers;
  return (
    <Column gap="sm">
      {answers.map((answer, index) => (
        <TextField
          key={index}
          label={
            index === 0
              ? t('authoring.editor.correctAnswer')
              : t('authoring.editor.acceptedAnswer', { number: index + 1 })
          }
          value={answer}
          error={getError(`answerKeys.${index}`)}
          autoCorrect={false}
          onChangeText={(text) =>
            onChange({ ...form, acceptedAnswers: replaceItem(answers, index, text) })
          }
          trailing={
            answers.length > 1 && (
              <IconButton
                variant="plain"
                icon={X}
                label={t('authoring.editor.removeAnswer', { number: index + 1 })}
                onPress={() => onChange({ ...form, acceptedAnswers: removeItem(answers, index) })}
              />
            )
          }
        />
      ))}
      {answers.length < QUESTION_LIMITS.answerKeyCount && (
        <Row>
          <Button
            variant="link"
            icon={Plus}
            label={t('authoring.editor.addAnswer')}
            onPress={() => onChange({ ...form, acceptedAnswers: [...answers, ''] })}
          />
        </Row>
      )}
    </Column>
  );
}

const FIELDS_BY_TYPE: Record<QuestionType, ComponentType<AnswerFieldsProps>> = {
  mcq: OptionFields,
  multi: OptionFields,
  truefalse: TrueFalseFields,
  short: AcceptedAnswerFields,
};

/** The options and keys of the form's question type. */
export function AnswerFields(props: AnswerFieldsProps): ReactElement {
  const Fields = FIELDS_BY_TYPE[props.form.type];
  return <Fields {...props} />;
}

const styles = StyleSheet.create({
  keyControl: { alignItems: 'center', justifyContent: 'center', marginStart: SPACING.xxs },
  optionInput: { paddingHorizontal: SPACING.xs },
});
