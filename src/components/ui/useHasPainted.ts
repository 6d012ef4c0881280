import { useEffect, useState } from 'react';

/** False until the frame that first shows the component has been painted. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setTimeout(() => setHasPainted(true)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return hasPainted;
}
