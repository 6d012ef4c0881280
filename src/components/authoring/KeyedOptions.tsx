import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { QuestionContent } from '../../../domain/questions/question';
import { TRUE_FALSE_VALUES } from '../../../domain/questions/questionTypes';
import { useLocale } from '../../i18n/locale';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles, MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from '../../theme';
import { toggleItem } from '../../utils/toggleItem';
import { formatAnswer } from '../quiz/formatAnswer';
import { QuranicText } from '../quran/QuranicText';
import { useQuranText } from '../quran/useQuranText';
import { Icon, Row, Text, Touchable } from '../ui';

interface KeyedOptionsProps {
  question: QuestionContent;
  markedWords?: readonly string[];
  /** Makes each option a control that sets the key. */
  onKeysChange?: (answerKeys: string[]) => void;
}

function listDisplayedOptions({ type, options, answerKeys }: QuestionContent): readonly string[] {
  if (type === 'short') return answerKeys;
  return type === 'truefalse' ? TRUE_FALSE_VALUES : options;
}

/** A question's options, or a short answer's accepted answers, with the keys marked. */
export function KeyedOptions({
  question,
  markedWords,
  onKeysChange,
}: KeyedOptionsProps): ReactElement | null {
  const { t } = useTranslation();
  const { language } = useLocale();
  const colors = useColors();
  const styles = useStyles();
  const { type, ayah, answerKeys } = question;
  const { data: quranText } = useQuranText(ayah ? [ayah.ref] : []);
  const ayahText = (ayah && quranText?.getAyahText(ayah.ref)) ?? '';
  const options = listDisplayedOptions(question);

  function getKeysAfterPress(option: string): string[] {
    if (type !== 'multi') return [option];
    const toggledKeys = toggleItem(answerKeys, option);
    return options.filter((candidate) => toggledKeys.includes(candidate));
  }

  function renderOption(option: string, index: number): ReactElement {
    const isKey = answerKeys.includes(option);
    const answer = formatAnswer(type, option, t, language);
    const color = isKey ? 'primary' : 'textBody';
    const content = (
      <>
        {isKey && <Icon source={KeyRound} color={colors.primary} size={15} />}
        {` ${ayahText} `.includes(` ${option} `) ? (
          <QuranicText size="small" color={colors[color]}>
            {option}
          </QuranicText>
        ) : (
          <Text
            autoDirection
            weight={isKey ? 'semibold' : 'regular'}
            color={color}
            align="center"
            markedWords={markedWords}
            style={styles.label}
          >
            {answer}
          </Text>
        )}
      </>
    );
    return onKeysChange && type !== 'short' ? (
      <Touchable
        key={index}
        role={type === 'multi' ? 'checkbox' : 'radio'}
        aria-checked={isKey}
        onPress={() => onKeysChange(getKeysAfterPress(option))}
        style={[styles.option, styles.selectable, isKey && styles.key]}
      >
        {content}
      </Touchable>
    ) : (
      <View
        key={index}
        accessible
        role="group"
        aria-label={isKey ? t('authoring.key', { answer }) : answer}
        style={[styles.option, isKey && styles.key]}
      >
        {content}
      </View>
    );
  }

  if (options.length === 0) return null;
  return (
    <Row wrap gap="xs" align="stretch">
      {options.map(renderOption)}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs + 2,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs + 2,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.sm,
    borderWidth: 1.5,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selectable: { borderColor: colors.controlBorder, backgroundColor: colors.surface },
  key: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
}));
