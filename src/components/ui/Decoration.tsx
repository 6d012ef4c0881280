import type { ReactNode } from 'react';

import { useIsLargeText } from '../../theme';

/** An icon tile or avatar beside text. It is omitted with large text, which needs the width. */
export function Decoration({ children }: { children: ReactNode }): ReactNode {
  return useIsLargeText() ? null : children;
}
