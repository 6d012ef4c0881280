import {
  Children,
  startTransition,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

const GROWTH_FACTOR = 3;

/**
 * The first `initialCount` children on mount, then the rest in interruptible steps, so that content
 * below the fold does not delay a screen's first frame.
 */
export function useProgressiveChildren(children: ReactNode, initialCount: number): ReactElement[] {
  const elements = Children.toArray(children) as ReactElement[];

  /** Once every child has mounted, children added later mount at once. */
  function toLimit(count: number): number {
    return count < elements.length ? count : Infinity;
  }

  const [limit, setLimit] = useState(toLimit(initialCount));
  const nextLimit = toLimit(Math.max(limit, 1) * GROWTH_FACTOR);
  useEffect(() => {
    if (nextLimit !== limit) startTransition(() => setLimit(nextLimit));
  }, [limit, nextLimit]);
  return elements.slice(0, limit);
}
