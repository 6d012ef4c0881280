/** A scrollable region without controls must take focus to be scrolled by keyboard. */
export const SCROLL_REGION_PROPS = { tabIndex: 0 };
