import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { createStyles, SPACING } from '../../theme';
import { Card, Column, Row, Text } from '../ui';
import { MarkButtons, type MarkControlProps } from './MarkButtons';
import { ResponseBesideKey, type ResponseBesideKeyProps } from './ResponseBesideKey';

/** With less room than this for the response and the key, the buttons wrap under them. */
const MIN_COMPARISON_WIDTH = 190;

interface MarkableResponseProps extends ResponseBesideKeyProps {
  /** The accessible name of the mark buttons. */
  markLabel: string;
  /** `null` for a voided question. */
  control: MarkControlProps | null;
  note: string;
  /** Shown above the response. */
  children?: ReactNode;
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
  if (control.mark === null) {
    return (
      <Text variant="caption" weight="semibold" color="warning">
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
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={[styles.card, control?.mark === null && styles.unmarked]}>
      {children}
      <Row wrap gap="xs" align="flex-start" justify="flex-end">
        <Column style={[styles.flexible, { flexBasis: MIN_COMPARISON_WIDTH * fontScale }]}>
          <ResponseBesideKey {...comparison} />
        </Column>
        {control && <MarkButtons label={markLabel} {...control} />}
      </Row>
      <Row wrap gap="xs" align="flex-start" justify="flex-end">
        <Text variant="caption" color="textMuted" style={[styles.flexible, styles.note]}>
          {note}
        </Text>
        <MarkStatus control={control} />
      </Row>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: SPACING.xs, paddingVertical: SPACING.sm, borderWidth: 1 },
  unmarked: { borderColor: colors.gold },
  flexible: { flexGrow: 1, flexShrink: 1 },
  note: { flexBasis: 90 },
}));
