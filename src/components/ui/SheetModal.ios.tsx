import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import {
  Animated,
  Keyboard,
  Modal,
  StyleSheet,
  useAnimatedValue,
  type ViewProps,
} from 'react-native';

import { createModalQueue, type ModalQueue } from './modalQueue';
import type { SheetModalProps } from './sheetModalProps';

const FADE_DURATION_MS = 200;

const ModalQueueContext = createContext(createModalQueue());

function useActiveModalId({ subscribe, getActiveId }: ModalQueue): string | undefined {
  return useSyncExternalStore(subscribe, getActiveId);
}

function FadeInView(props: ViewProps): ReactElement {
  const opacity = useAnimatedValue(0);
  useLayoutEffect(() => {
    const config = { toValue: 1, duration: FADE_DURATION_MS, useNativeDriver: true };
    Animated.timing(opacity, config).start();
  }, [opacity]);
  return <Animated.View {...props} style={[styles.fill, { opacity }]} />;
}

/**
 * UIKit ignores a presentation while a sibling modal is presented or being dismissed, and React
 * Native never retries it. So siblings are queued, and dismissal is not animated.
 */
export function SheetModal({ onRequestClose, children }: SheetModalProps): ReactElement | null {
  const modalId = useId();
  const siblingQueue = useContext(ModalQueueContext);
  const [childQueue] = useState(createModalQueue);
  const isActive = useActiveModalId(siblingQueue) === modalId;
  // Dismissing a view controller that presents a child dismisses only the child.
  const hasActiveChild = useActiveModalId(childQueue) !== undefined;
  const isRequested = useIsFocused() || hasActiveChild;

  useLayoutEffect(() => {
    if (!isRequested) return undefined;
    // KeyboardAvoidingView does not avoid a keyboard that was open before it mounted.
    Keyboard.dismiss();
    return siblingQueue.enqueue(modalId);
  }, [isRequested, siblingQueue, modalId]);

  if (!isRequested || !isActive) return null;
  return (
    <Modal
      transparent
      animationType="none"
      // The default on an iPhone is portrait only, which would rotate the app.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onRequestClose}
    >
      <FadeInView onAccessibilityEscape={onRequestClose}>
        <ModalQueueContext value={childQueue}>{children}</ModalQueueContext>
      </FadeInView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
