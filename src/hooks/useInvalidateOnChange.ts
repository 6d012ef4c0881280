import type { QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useQueryCache } from './useQueryCache';

/** Invalidates the queries under `key` when `value` changes, except from `undefined`. */
export function useInvalidateOnChange(value: unknown, key: QueryKey): void {
  const { invalidate } = useQueryCache();
  const invalidateQueries = useEffectEvent(() => invalidate([key]));
  const previousValue = useRef(value);
  useEffect(() => {
    const hasChanged = previousValue.current !== undefined && previousValue.current !== value;
    previousValue.current = value;
    if (hasChanged) void invalidateQueries();
  }, [value]);
}
