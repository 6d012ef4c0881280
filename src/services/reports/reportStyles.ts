import { SCORE_BANDS } from '../../../domain/insights/scoreBands';
import { LIGHT_COLORS as colors } from '../../theme/colors';

const BAND_RULES = SCORE_BANDS.map((band) => {
  const { foreground, background, border } = colors.bands[band];
  return `.result.${band} { color: ${foreground}; background: ${background}; border-color: ${border}; }`;
});

/**
 * The longest report fits both A4 and US Letter. The margin is the report's padding, because iOS
 * and Android treat `@page` margins differently and browsers print their own header in them.
 */
export const REPORT_STYLES = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { color: ${colors.text}; font: 13px/1.35 system-ui, sans-serif; overflow-wrap: anywhere; }
article { padding: 36px 40px 0; }
article + article { page-break-before: always; }
header { display: flex; align-items: center; gap: 16px; padding-bottom: 10px; border-bottom: 2px solid ${colors.gold}; }
header div { flex: 1; }
h1 { font-size: 22px; line-height: 1.25; }
h2 { margin: 14px 0 4px; font-size: 14px; }
.heading { color: ${colors.primary}; font-weight: 600; }
.details { display: flex; flex-wrap: wrap; column-gap: 16px; color: ${colors.textBody}; font-size: 12px; }
.stats { display: flex; gap: 10px; margin-top: 12px; }
.stats p { flex: 1; padding: 6px; border-radius: 12px; background: ${colors.primaryTint}; text-align: center; font-size: 12px; }
.stats b { display: block; color: ${colors.primary}; font-size: 20px; }
li { display: flex; align-items: center; gap: 8px; min-width: 0; }
.name { flex: 1; min-width: 0; }
.topics { display: grid; grid-template-columns: 1fr 1fr; gap: 4px 24px; font-size: 12px; }
.topics b { width: 40px; text-align: end; white-space: nowrap; }
.bar { width: 80px; height: 7px; border-radius: 4px; background: ${colors.track}; }
.bar span { display: block; height: 100%; border-radius: 4px; background: ${colors.primary}; }
.quizzes { display: grid; grid-auto-flow: column; grid-auto-columns: 1fr; column-gap: 24px; }
.quizzes li { height: 36px; border-bottom: 1px solid ${colors.border}; }
.quizzes .name { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
.quizzes.dense { font-size: 10px; line-height: 13px; }
.quizzes.dense li { height: 28px; }
.date { color: ${colors.textMuted}; min-width: 5.2em; white-space: nowrap; }
.result { min-width: 4em; padding: 2px 4px; border: 1px solid transparent; border-radius: 7px; font-weight: 600; text-align: center; white-space: nowrap; }
.result.missing { color: ${colors.danger}; }
.result.pending { color: ${colors.textMuted}; font-weight: 400; }
${BAND_RULES.join('\n')}
footer { margin-top: 10px; color: ${colors.textMuted}; font-size: 10px; }
`;
