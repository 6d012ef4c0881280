import { useEffect, useEffectEvent } from 'react';

/**
 * Disables the list's own scroll gesture, which would take over a drag. `scrollEnabled: false`
 * would also stop the page from scrolling by touch.
 */
export const NESTED_LIST_PROPS = { enabled: false };

/** A browser cancels a touch drag as soon as it starts to scroll. */
export function useTouchScrollLock(isLocked: boolean): void {
  const preventScroll = useEffectEvent((event: TouchEvent) => {
    if (isLocked && event.cancelable) event.preventDefault();
  });
  // Safari ignores a listener that is added after the touch has started.
  useEffect(() => {
    const controller = new AbortController();
    document.addEventListener('touchmove', (event) => preventScroll(event), {
      passive: false,
      signal: controller.signal,
    });
    return () => controller.abort();
  }, []);
}
