export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Stands for "never" in indexed time fields. Firestore timestamps end in the year 9999. */
export const MAX_TIME = Date.UTC(9999, 0, 1);
