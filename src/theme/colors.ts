import type { ScoreBand } from '../../domain/insights/scoreBands';
import type { FamilyId } from '../../domain/tajweed/syllabus';

/** A foreground color and the tinted background that it is legible on. */
export interface ColorPair {
  foreground: string;
  background: string;
}

export type Tone = 'success' | 'warning' | 'danger' | 'neutral';

const HERO_COLORS = {
  heroTop: '#123F2E',
  heroBottom: '#04140D',
  heroHalo: '#1FAE64',
  heroPanel: '#183829',
  heroControl: '#314C3F',
  heroBorder: '#FFFFFF1F',
  onHero: '#FFFFFF',
  onHeroMuted: '#CFDDD5',
  onHeroAccent: '#8FD9AE',
  gold: '#D4A64A',
  goldText: '#EBCB84',
  goldTint: '#33391D',
  onGold: '#04140D',
  heroButton: '#FFFFFF',
  onHeroButton: '#0F7A3D',
};

const SCHEME_INDEPENDENT_COLORS = {
  ...HERO_COLORS,
  /** Decoration only: its contrast with white is 2.88. */
  accent: '#1FAE64',
  primaryFillStart: '#18874E',
  primaryFill: '#0F7A3D',
  dangerFill: '#B42318',
  onFill: '#FFFFFF',
  backdrop: '#04140D99',
  qrBackground: '#FFFFFF',
  qrForeground: '#04140D',
};

export const LIGHT_COLORS = {
  ...SCHEME_INDEPENDENT_COLORS,
  background: '#F7FAF8',
  surface: '#FFFFFF',
  surfaceMuted: '#EDF1EF',
  border: '#E5E7EB',
  controlBorder: '#868E9B',
  track: '#DCE5E0',
  text: '#111827',
  textBody: '#4B5563',
  textMuted: '#6B7280',
  primary: '#0F7A3D',
  primaryTint: '#E5F8F5',
  danger: '#B42318',
  warning: '#7A5410',
  tabDisc: '#16201C',
  tones: {
    success: { foreground: '#0F7A3D', background: '#E5F8F5' },
    warning: { foreground: '#7A5410', background: '#FBF3E0' },
    danger: { foreground: '#B42318', background: '#FEF0EE' },
    neutral: { foreground: '#4B5563', background: '#EEF0F3' },
  } satisfies Record<Tone, ColorPair>,
  families: {
    letters: { foreground: '#187588', background: '#E8F1F3' },
    noon: { foreground: '#1743EC', background: '#E8ECFD' },
    meem: { foreground: '#9530BE', background: '#F4EAF9' },
    'lam-ra': { foreground: '#56441C', background: '#EEECE8' },
    madd: { foreground: '#BC420D', background: '#F8ECE7' },
    mergers: { foreground: '#921D5A', background: '#F4E8EF' },
    stopping: { foreground: '#12266C', background: '#E7E9F0' },
  } satisfies Record<FamilyId, ColorPair>,
  bands: {
    low: { foreground: '#7A5410', background: '#FBF3E0', border: '#A87818' },
    fair: { foreground: '#111827', background: '#E5F8F5', border: '#E5F8F5' },
    good: { foreground: '#111827', background: '#8FD9AE', border: '#8FD9AE' },
    excellent: { foreground: '#FFFFFF', background: '#0F7A3D', border: '#0F7A3D' },
  } satisfies Record<ScoreBand, ColorPair & { border: string }>,
};

export type Colors = typeof LIGHT_COLORS;

export type ColorName = Exclude<keyof Colors, 'tones' | 'families' | 'bands'>;

export const DARK_COLORS: Colors = {
  ...SCHEME_INDEPENDENT_COLORS,
  background: '#0C1310',
  surface: '#17211C',
  surfaceMuted: '#222E28',
  border: '#2B3832',
  controlBorder: '#77877F',
  track: '#2B3832',
  text: '#F1F5F3',
  textBody: '#C5D0CA',
  textMuted: '#9FADA6',
  primary: '#6FD39A',
  primaryTint: '#173527',
  danger: '#FF9C92',
  warning: '#EBCB84',
  tabDisc: '#0F7A3D',
  tones: {
    success: { foreground: '#6FD39A', background: '#173527' },
    warning: { foreground: '#EBCB84', background: '#372E17' },
    danger: { foreground: '#FF9C92', background: '#3D1F1C' },
    neutral: { foreground: '#C5D0CA', background: '#27332D' },
  },
  families: {
    letters: { foreground: '#6FD0E3', background: '#1B3438' },
    noon: { foreground: '#9DB2FF', background: '#222C47' },
    meem: { foreground: '#DBA4F2', background: '#35273E' },
    'lam-ra': { foreground: '#D9C48F', background: '#343224' },
    madd: { foreground: '#FFA77D', background: '#3D2A1E' },
    mergers: { foreground: '#F79BC8', background: '#3B2430' },
    stopping: { foreground: '#D3DAF5', background: '#2A303F' },
  },
  bands: {
    low: { foreground: '#EBCB84', background: '#372E17', border: '#D4A64A' },
    fair: { foreground: '#F1F5F3', background: '#1D3D2E', border: '#1D3D2E' },
    good: { foreground: '#FFFFFF', background: '#0F7A3D', border: '#0F7A3D' },
    excellent: { foreground: '#04140D', background: '#6FD39A', border: '#6FD39A' },
  },
};
