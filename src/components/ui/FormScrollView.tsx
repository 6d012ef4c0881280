import { createContext, useRef, type ReactElement, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { SCROLL_REGION_PROPS } from './scrollRegionProps';
import { revealInput } from './revealInput';
import { TrackedScrollView } from './scrollEffects';

/** Lets an input report focus and blur to the nearest `FormScrollView`. */
export const InputFocusContext = createContext<(isFocused: boolean) => void>(() => undefined);

interface FormScrollViewProps extends ScrollViewProps {
  scrollRef?: RefObject<ScrollView | null>;
}

/** A scroll view that keeps the focused input visible when the keyboard shrinks the viewport. */
export function FormScrollView({ scrollRef, ...props }: FormScrollViewProps): ReactElement {
  const ownScrollRef = useRef<ScrollView>(null);
  const activeScrollRef = scrollRef ?? ownScrollRef;
  // A sheet's input is a descendant of the screen's scroll view too, and must not scroll it.
  const hasFocusedInput = useRef(false);

  function revealFocusedInput(): void {
    if (hasFocusedInput.current && activeScrollRef.current) revealInput(activeScrollRef.current);
  }

  function handleFocusChange(isFocused: boolean): void {
    hasFocusedInput.current = isFocused;
    revealFocusedInput();
  }

  return (
    <InputFocusContext value={handleFocusChange}>
      <TrackedScrollView
        ref={activeScrollRef}
        keyboardShouldPersistTaps="handled"
        {...SCROLL_REGION_PROPS}
        {...props}
        onLayout={revealFocusedInput}
      />
    </InputFocusContext>
  );
}
