import type { ReactElement } from 'react';

import { type Language } from '../../../domain/language';
import { DIFFICULTIES, type Difficulty } from '../../../domain/questions/question';
import { LANGUAGE_OPTIONS } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { Field, SegmentedControl } from '../ui';

interface ValueProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

interface SegmentedFieldProps<Value> extends ValueProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
}

export function SegmentedField<Value extends string>(
  props: SegmentedFieldProps<Value>,
): ReactElement {
  return (
    <Field label={props.label}>
      <SegmentedControl {...props} />
    </Field>
  );
}

export function DifficultyField(props: ValueProps<Difficulty>): ReactElement {
  const { t } = useTranslation();
  const options = DIFFICULTIES.map((value) => ({ value, label: t(`quiz.difficulties.${value}`) }));
  return <SegmentedField {...props} label={t('quiz.difficulty')} options={options} />;
}

export function QuestionLanguageField(props: ValueProps<Language>): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedField {...props} label={t('authoring.questionLanguage')} options={LANGUAGE_OPTIONS} />
  );
}
