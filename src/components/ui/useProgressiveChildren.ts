import {
  Children,
  startTransition,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { runAfterPaint } from './runAfterPaint';

const GROWTH_FACTOR = 3;

/**
 * The first `initialCount` children on mount, then the rest in growing steps, so that content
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
    // The second step is on screen, and a transition would restart whenever a query changes state.
    if (limit === initialCount) return runAfterPaint(() => setLimit(nextLimit));
    startTransition(() => setLimit(nextLimit));
    return undefined;
  }, [limit, nextLimit, initialCount]);
  return elements.slice(0, limit);
}
