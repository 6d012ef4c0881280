import type { ReactNode } from 'react';

/** On phones a covered screen keeps its layout, so its content needs no pausing. */
export function FocusBoundary({ children }: { children: ReactNode }): ReactNode {
  return children;
}
