/** The screen's scroll view scrolls the list. */
export const NESTED_LIST_PROPS = { scrollEnabled: false };

/** On phones, disabling the screen's scroll view is enough. */
export function useTouchScrollLock(_isLocked: boolean): void {}
