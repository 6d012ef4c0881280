import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { useLocale } from '../../i18n/locale';
import { LocaleView } from '../../i18n/LocaleView';
import { useTranslation } from '../../i18n/useTranslation';
import { COLUMN_STYLE, createStyles, RADIUS, SPACING } from '../../theme';
import { Bar } from './Bar';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { SheetModal } from './SheetModal';
import { Text } from './Text';
import { MaxFontScaleContext } from './useScaledFont';

interface SheetProps {
  title: string;
  /** Called for the close button, a tap outside, Android's Back and Escape. */
  onClose: () => void;
  footer?: ReactNode;
  /** Gives `children` the full height with no scroll view, for a virtualized list. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A modal bottom sheet. Render it only while it is open. */
export function Sheet({
  title,
  onClose,
  footer,
  isFullHeight = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const styles = useStyles();
  return (
    <SheetModal label={title} onRequestClose={onClose}>
      {/* A modal is a separate native window, so it needs its own direction and insets. */}
      <SafeAreaProvider>
        <LocaleView language={language} style={styles.fill}>
          <View
            style={[StyleSheet.absoluteFill, styles.backdrop]}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <KeyboardAvoidingView behavior="padding" style={styles.container}>
            <SafeAreaView edges={['top']} style={styles.topGap} />
            <SafeAreaView edges={['bottom']} style={[styles.sheet, isFullHeight && styles.fill]}>
              <Bar style={styles.header}>
                <Text role="heading" variant="heading" style={styles.fill}>
                  {title}
                </Text>
                <IconButton icon={X} label={t('common.close')} onPress={onClose} />
              </Bar>
              {/* A sheet that a footer opens must not inherit the footer's limit. */}
              <MaxFontScaleContext value={Infinity}>
                {isFullHeight ? (
                  <View style={[styles.fill, styles.content]}>{children}</View>
                ) : (
                  <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
                )}
              </MaxFontScaleContext>
              {footer ? <Bar style={styles.footer}>{footer}</Bar> : null}
            </SafeAreaView>
          </KeyboardAvoidingView>
        </LocaleView>
      </SafeAreaProvider>
    </SheetModal>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  topGap: { paddingTop: SPACING.md, pointerEvents: 'none' },
  sheet: {
    ...COLUMN_STYLE,
    flexShrink: 1,
    borderTopStartRadius: RADIUS.lg,
    borderTopEndRadius: RADIUS.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xxs,
    paddingBottom: SPACING.md,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
}));
