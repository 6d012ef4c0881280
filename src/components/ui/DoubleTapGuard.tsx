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
  // If the view were flattened, each change would reattach its children and drop their focus.
  return (
    <View collapsable={false} style={stepKey !== enabledStepKey && styles.disabled}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ disabled: { pointerEvents: 'box-only', userSelect: 'none' } });
