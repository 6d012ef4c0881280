import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../../domain/api/time';

/**
 * The time in epoch milliseconds. It updates just after each of `deadlines`, once a minute, and on
 * return to the foreground, since timers do not run while the app is suspended.
 */
export function useCurrentTime(deadlines: readonly (number | null | undefined)[] = []): number {
  const [now, setNow] = useState(Date.now);
  const nextDeadline = Math.min(
    ...deadlines.map((deadline) => deadline ?? Infinity).filter((deadline) => deadline >= now),
  );

  useEffect(() => {
    function updateTime(): void {
      setNow(Date.now());
    }
    const timer = setTimeout(updateTime, Math.min(nextDeadline + 1 - Date.now(), MINUTE_MS));
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now, nextDeadline]);

  return now;
}
