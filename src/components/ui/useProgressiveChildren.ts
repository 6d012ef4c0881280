import { Children, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { runAfterPaint } from './runAfterPaint';

const GROWTH_FACTOR = 3;

/**
 * The first `initialCount` children on mount, then more after each frame, so that content
 * below the fold does not delay a screen's first frame.
 */
export function useProgressiveChildren(children: ReactNode, initialCount: number): ReactElement[] {
  const elements = Children.toArray(children) as ReactElement[];

  /** Once every child has mounted, children added later mount at once. */
  function toLimit(count: number): number {
    return count < elements.length ? count : Infinity;
  }

  const [limit, setLimit] = useState(toLimit(initialCount));
  const nextLimit = toLimit(limit * GROWTH_FACTOR);
  useEffect(() => {
    if (nextLimit === limit) return undefined;
    // Not a transition, which would restart whenever one of the screen's queries changes state.
    return runAfterPaint(() => setLimit(nextLimit));
  }, [limit, nextLimit]);
  return elements.slice(0, limit);
}
