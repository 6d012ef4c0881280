import { useEffect, useState } from 'react';

import { runAfterPaint } from './runAfterPaint';

/** False until the frame that first shows the component has been painted. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => runAfterPaint(() => setHasPainted(true)), []);
  return hasPainted;
}
