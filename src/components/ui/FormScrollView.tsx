import { createContext, useRef, type ReactElement, type RefObject } from 'react';
import { Animated, type ScrollView, type ScrollViewProps } from 'react-native';

import { SCROLL_REGION_PROPS } from './keyboardProps';
import { revealInput } from './revealInput';

export const RevealFocusedInputContext = createContext<() => void>(() => undefined);

interface FormScrollViewProps extends ScrollViewProps {
  scrollRef?: RefObject<ScrollView | null>;
}

/** A scroll view that keeps the focused input visible when the keyboard shrinks the viewport. */
export function FormScrollView({ scrollRef, ...props }: FormScrollViewProps): ReactElement {
  const ownScrollRef = useRef<ScrollView>(null);
  const activeScrollRef = scrollRef ?? ownScrollRef;

  function revealFocusedInput(): void {
    if (activeScrollRef.current) revealInput(activeScrollRef.current);
  }

  return (
    <RevealFocusedInputContext value={revealFocusedInput}>
      <Animated.ScrollView
        ref={activeScrollRef}
        keyboardShouldPersistTaps="handled"
        {...SCROLL_REGION_PROPS}
        {...props}
        onLayout={revealFocusedInput}
      />
    </RevealFocusedInputContext>
  );
}
