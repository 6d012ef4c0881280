import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTranslation } from '../../i18n/useTranslation';
import type { ScanStage } from '../../services/worksheets/scanFlow';
import { SPACING, useColors } from '../../theme';
import { Card, Column, ProgressBar, Text, useAnnouncement } from '../ui';

/** The steps are taking the photo, resizing it and extracting its questions. */
const STEP_COUNT = 3;
const COMPLETED_STEP_COUNTS: Record<ScanStage, number> = { resizing: 1, extracting: 2 };

export function ScanProgress({ stage }: { stage: ScanStage }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const stageLabel = t(`authoring.scan.stages.${stage}`);
  useAnnouncement(stageLabel);
  return (
    <Card style={styles.card}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Column gap="xxs" role="status" aria-live="polite">
        <Text variant="heading" align="center">
          {stageLabel}
        </Text>
        <Text color="textBody" align="center">
          {t('authoring.scan.progressHint')}
        </Text>
      </Column>
      <ProgressBar
        label={t('authoring.scan.progress')}
        value={COMPLETED_STEP_COUNTS[stage]}
        total={STEP_COUNT}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xl },
});
