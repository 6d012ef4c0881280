export const SCROLL_REGION_PROPS = {};
