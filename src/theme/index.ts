export type { ColorName, ColorPair, Colors, Tone } from './colors';
export * from './metrics';
export * from './ThemeProvider';
export * from './typography';
