import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useTranslation } from '../i18n/useTranslation';
import { COLUMN_STYLE, createStyles, SPACING } from '../theme';
import { Button, Column, EmptyMessage } from './ui/core';

interface CrashFallbackProps {
  onRetry: () => void;
  onGoBack?: () => void;
}

/** It does not use `Screen`, which needs the navigator that may have crashed. */
export function CrashFallback({ onRetry, onGoBack }: CrashFallbackProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column role="alert" justify="center" style={styles.message}>
          <EmptyMessage
            icon={LifeBuoy}
            tone="warning"
            title={t('common.crash.title')}
            message={t('common.crash.message')}
          />
        </Column>
        <Button label={t('common.crash.retry')} onPress={onRetry} />
        {onGoBack && <Button variant="secondary" label={t('common.goBack')} onPress={onGoBack} />}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { ...COLUMN_STYLE, flexGrow: 1, gap: SPACING.sm, padding: SPACING.gutter },
  message: { flexGrow: 1 },
}));
