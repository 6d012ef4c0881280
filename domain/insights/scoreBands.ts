/** Lowest first. */
export const SCORE_BANDS = ['low', 'fair', 'good', 'excellent'] as const;

export type ScoreBand = (typeof SCORE_BANDS)[number];

/** `percent` is rounded first, so that the band agrees with the displayed figure. */
export function getScoreBand(percent: number): ScoreBand {
  const roundedPercent = Math.round(percent);
  if (roundedPercent >= 85) return 'excellent';
  if (roundedPercent >= 70) return 'good';
  return roundedPercent >= 60 ? 'fair' : 'low';
}

/** `null` means that nothing is graded, which is not a low score. */
export function isLowScore(percent: number | null): boolean {
  return percent !== null && getScoreBand(percent) === 'low';
}
