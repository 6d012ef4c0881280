import { Children, useDeferredValue, type ReactElement, type ReactNode } from 'react';

/**
 * The first `initialCount` children on mount, then all of them in an interruptible render, so that
 * content below the fold does not delay a screen's first frame.
 */
export function useProgressiveChildren(children: ReactNode, initialCount: number): ReactElement[] {
  const elements = Children.toArray(children) as ReactElement[];
  const isComplete = useDeferredValue(true, elements.length <= initialCount);
  return isComplete ? elements : elements.slice(0, initialCount);
}
