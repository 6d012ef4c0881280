import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

interface DoubleTapGuardProps {
  /** Changes whenever a tap at the same position gets a different effect. */
  stepKey?: string;
  children: ReactNode;
}

/**
 * Ignores touches briefly after mounting and after `stepKey` changes, so that the second tap of a
 * double tap cannot act on a step that the user has not seen. Keyboard input is unaffected.
 */
export function DoubleTapGuard({ stepKey = '', children }: DoubleTapGuardProps): ReactElement {
  const [enabledStepKey, setEnabledStepKey] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setEnabledStepKey(stepKey), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [stepKey]);
  return (
    <View>
      {children}
      <View
        collapsable={false}
        style={[styles.overlay, stepKey === enabledStepKey && styles.inactive]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', width: '100%', height: '100%', userSelect: 'none' },
  inactive: { pointerEvents: 'none' },
});
