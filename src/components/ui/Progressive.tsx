import type { ReactNode } from 'react';

import { useProgressiveChildren } from './useProgressiveChildren';

interface ProgressiveProps {
  /** How many children the first frame holds. */
  initialCount: number;
  children: ReactNode;
}

/** Mounts its other children after the first frame. */
export function Progressive({ initialCount, children }: ProgressiveProps): ReactNode {
  return useProgressiveChildren(children, initialCount);
}
