import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  QUESTION_LIMITS,
  type QuestionPrompt,
  type QuestionResponse,
} from '../../../domain/questions/question';
import { TRUE_FALSE_VALUES } from '../../../domain/questions/questionTypes';
import { useLocale } from '../../i18n/locale';
import { useQuranText } from '../quran/useQuranText';
import { ChoiceCard, Column, Text, TextField } from '../ui';
import { listArabicTerms } from './arabicTerms';
import { formatAnswer } from './formatAnswer';
import { OptionLabel } from './OptionLabel';

interface ResponseInputProps {
  question: QuestionPrompt;
  response: QuestionResponse | undefined;
  onChange: (response: QuestionResponse) => void;
  /** Called for the keyboard's return key. */
  onSubmitEditing: () => void;
}

function ChoiceInput({ question, response, onChange }: ResponseInputProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { data: quranText } = useQuranText(question.ayah ? [question.ayah.ref] : []);
  const ayahText = (question.ayah && quranText?.getAyahText(question.ayah.ref)) ?? '';
  const isMultiple = question.type === 'multi';
  const options = question.type === 'truefalse' ? TRUE_FALSE_VALUES : question.options;
  const selectedOptions = [response ?? []].flat();
  const arabicTerms = listArabicTerms(question.options);

  function toggleOption(option: string): string[] {
    return question.options.filter((candidate) =>
      candidate === option
        ? !selectedOptions.includes(option)
        : selectedOptions.includes(candidate),
    );
  }

  return (
    <Column gap="xs" role={isMultiple ? 'group' : 'radiogroup'} aria-label={t('quiz.options')}>
      {isMultiple && (
        <Text variant="label" color="textBody">
          {t('quiz.types.multi')}
        </Text>
      )}
      {options.map((option, optionIndex) => (
        <ChoiceCard
          key={optionIndex}
          role={isMultiple ? 'checkbox' : 'radio'}
          isSelected={selectedOptions.includes(option)}
          onPress={() => onChange(isMultiple ? toggleOption(option) : option)}
        >
          <OptionLabel
            label={formatAnswer(question.type, option, t, language)}
            arabicTerm={arabicTerms[optionIndex]}
            isQuranic={` ${ayahText} `.includes(` ${option} `)}
            isSelected={selectedOptions.includes(option)}
          />
        </ChoiceCard>
      ))}
    </Column>
  );
}

function TypedInput({ response, onChange, onSubmitEditing }: ResponseInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('quiz.yourAnswer')}
      hint={t('quiz.typedAnswerHint')}
      value={typeof response === 'string' ? response : ''}
      onChangeText={onChange}
      onSubmitEditing={onSubmitEditing}
      maxLength={QUESTION_LIMITS.responseLength}
      // Autocorrect turns transliterated terms into English words.
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete="off"
      enterKeyHint="next"
    />
  );
}

export function ResponseInput(props: ResponseInputProps): ReactElement {
  return props.question.type === 'short' ? <TypedInput {...props} /> : <ChoiceInput {...props} />;
}
