export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, gutter: 20, lg: 24, xl: 32, xxl: 48 };

export const RADIUS = { xs: 10, sm: 14, md: 20, lg: 28, xl: 32, capsule: 999 };

/** Values for the `boxShadow` style. */
export const SHADOW = {
  low: '0px 2px 8px #0B3D2E0D',
  medium: '0px 6px 16px #0B3D2E14',
  high: '0px 12px 28px #0B3D2E1F',
};

export const MIN_TOUCH_SIZE = 44;

export const CONTROL_HEIGHT = 54;

/** Centers content in a readable column on tablets and wide windows. */
export const COLUMN_STYLE = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

export type SpacingName = keyof typeof SPACING;
