import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import { createStyles, SPACING, useFontScale } from '../../theme';
import { Card, Column, Row, Text, useWrappingStyle } from '../ui';
import { MarkButtons, type MarkControlProps } from './MarkButtons';
import { ResponseBesideKey, type ResponseBesideKeyProps } from './ResponseBesideKey';

// Past either limit, the buttons move under the response to give it the card's full width.
const MIN_INLINE_WINDOW_WIDTH = 360;
const MAX_INLINE_TEXT_LENGTH = 30;

interface MarkableResponseProps extends ResponseBesideKeyProps {
  /** The accessible name of the mark buttons. */
  markLabel: string;
  /** `null` for a voided question. */
  control: MarkControlProps | null;
  note: string;
  /** Shown above the response. */
  children?: ReactNode;
}

function needsJudgement({ mark, suggestedMark }: MarkControlProps): boolean {
  return mark === null && suggestedMark === null;
}

function MarkStatus({ control }: Pick<MarkableResponseProps, 'control'>): ReactElement {
  const { t } = useTranslation();
  if (!control) {
    return (
      <Text variant="caption" weight="semibold" color="textMuted">
        {t('quiz.outcomes.voided')}
      </Text>
    );
  }
  if (needsJudgement(control)) {
    return (
      <Text variant="caption" weight="semibold" color="warning">
        {t('grading.toMark')}
      </Text>
    );
  }
  if (control.mark === null) {
    return (
      <Text variant="caption" weight="semibold" color="textMuted">
        {t(control.suggestedMark ? 'grading.suggestedCorrect' : 'grading.suggestedIncorrect')}
      </Text>
    );
  }
  return (
    <Text variant="caption" weight="semibold" color={control.mark ? 'primary' : 'danger'}>
      {t(control.mark ? 'quiz.outcomes.correct' : 'quiz.outcomes.incorrect')}
    </Text>
  );
}

/** A card with a response beside its key, and the buttons that mark it. */
export function MarkableResponse({
  markLabel,
  control,
  note,
  children,
  ...comparison
}: MarkableResponseProps): ReactElement {
  const noteStyle = useWrappingStyle(110);
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const hasLongText = [...comparison.responses.flat(), ...comparison.question.answerKeys].some(
    (text) => text.length > MAX_INLINE_TEXT_LENGTH,
  );
  const isInline = width / fontScale >= MIN_INLINE_WINDOW_WIDTH && !hasLongText;
  const buttons = control && <MarkButtons label={markLabel} {...control} />;
  const status = <MarkStatus control={control} />;
  return (
    <Card style={[styles.card, control && needsJudgement(control) && styles.unmarked]}>
      {children}
      <Row gap="xs" align="flex-start">
        <Column fill>
          <ResponseBesideKey {...comparison} />
        </Column>
        {isInline && buttons}
      </Row>
      <Row wrap gap="xs" justify="flex-end">
        <Column style={noteStyle}>
          {!isInline && status}
          {note !== '' && (
            <Text variant="caption" color="textMuted">
              {note}
            </Text>
          )}
        </Column>
        {isInline ? status : buttons}
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: SPACING.xs, paddingVertical: SPACING.sm, borderWidth: 1 },
  unmarked: { borderColor: colors.gold },
}));
