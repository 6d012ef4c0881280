import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  QUESTION_LIMITS,
  type QuestionPrompt,
  type QuestionResponse,
} from '../../../domain/questions/question';
import { TRUE_FALSE_VALUES } from '../../../domain/questions/questionTypes';
import { removeHarakat } from '../../../domain/text/normalize';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { SPACING, useIsLargeText } from '../../theme';
import { useQuranText } from '../quran/useQuranText';
import { ChoiceCard, Column, Text, TextField } from '../ui';
import { listArabicTerms } from './arabicTerms';
import { formatAnswer } from './formatAnswer';
import { OptionLabel } from './OptionLabel';

/** Characters without harakat: one line, and two lines, of a half-width option. */
const MAX_GRID_WORD_LENGTH = 9;
const MAX_GRID_OPTION_LENGTH = 20;

interface ResponseInputProps {
  question: QuestionPrompt;
  response: QuestionResponse | undefined;
  onChange: (response: QuestionResponse) => void;
  /** Called for the keyboard's return key. */
  onSubmitEditing: () => void;
  /** Reduces the options' height, and puts short options in two columns. */
  isCompact?: boolean;
}

function fitsGridCell(option: string): boolean {
  const text = removeHarakat(option);
  return (
    text.length <= MAX_GRID_OPTION_LENGTH &&
    text.split(' ').every((word) => word.length <= MAX_GRID_WORD_LENGTH)
  );
}

function ChoiceInput({
  question,
  response,
  onChange,
  isCompact,
}: ResponseInputProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { data: quranText } = useQuranText(question.ayah ? [question.ayah.ref] : []);
  const ayahText = (question.ayah && quranText?.getAyahText(question.ayah.ref)) ?? '';
  const isMultiple = question.type === 'multi';
  const options = question.type === 'truefalse' ? TRUE_FALSE_VALUES : question.options;
  const selectedOptions = [response ?? []].flat();
  const arabicTerms = listArabicTerms(question.options);
  const isLargeText = useIsLargeText();
  const isGrid =
    isCompact && !isLargeText && arabicTerms.length === 0 && options.every(fitsGridCell);

  function toggleOption(option: string): string[] {
    return question.options.filter((candidate) =>
      candidate === option
        ? !selectedOptions.includes(option)
        : selectedOptions.includes(candidate),
    );
  }

  return (
    <Column
      gap="xs"
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={t('quiz.options')}
      style={isGrid && styles.grid}
    >
      {isMultiple && (
        <Text variant="label" color="textBody" style={styles.instruction}>
          {t('quiz.types.multi')}
        </Text>
      )}
      {options.map((option, optionIndex) => (
        <ChoiceCard
          key={optionIndex}
          role={isMultiple ? 'checkbox' : 'radio'}
          isSelected={selectedOptions.includes(option)}
          onPress={() => onChange(isMultiple ? toggleOption(option) : option)}
          style={[isCompact && styles.compactOption, isGrid && styles.gridCell]}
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

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  gridCell: { flexGrow: 1, flexBasis: '40%' },
  instruction: { width: '100%' },
  compactOption: { minHeight: 48, gap: SPACING.xs, paddingHorizontal: SPACING.sm },
});
