import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../i18n/useTranslation';
import { createStyles, SPACING, useColors } from '../theme';
import { Icon, Row, Text, useAnnouncement } from './ui/core';
import { ScreenTopOffsetContext } from './ui/ScreenFrame';

interface OfflineFrameProps {
  isOffline: boolean;
  children: ReactNode;
}

/** Shows the offline strip above `children`. The strip takes over the top safe-area inset. */
export function OfflineFrame({ isOffline, children }: OfflineFrameProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [stripHeight, setStripHeight] = useState(0);
  const contentInsets = useMemo(
    () => (isOffline ? { ...insets, top: 0 } : insets),
    [insets, isOffline],
  );
  useAnnouncement(isOffline ? t('common.offline') : undefined);
  return (
    <>
      {isOffline && (
        <Row
          role="status"
          aria-live="polite"
          gap="xs"
          justify="center"
          onLayout={(event) => setStripHeight(event.nativeEvent.layout.height)}
          style={[styles.strip, { paddingTop: insets.top + SPACING.xxs }]}
        >
          <Icon source={WifiOff} color={colors.goldText} size={14} />
          <Text variant="caption" color="goldText" style={styles.message}>
            {t('common.offline')}
          </Text>
        </Row>
      )}
      <ScreenTopOffsetContext value={isOffline ? stripHeight : 0}>
        <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      </ScreenTopOffsetContext>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  strip: {
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xxs,
    backgroundColor: colors.heroBottom,
  },
  message: { flexShrink: 1 },
}));
