export const COLUMN_MAX_WIDTH = 600;
export const TOUCH_TARGET = 44;

export const SPACING = { tight: 4, small: 8, row: 10, gutter: 12, card: 14, section: 20 };

export const RADII = { card: 12, row: 10, button: 8 };

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  bold: 'Inter_600SemiBold',
  mono: 'JetBrainsMono_500Medium',
};

/** The width of a monospace character, as a fraction of the font size. */
export const MONO_ADVANCE = 0.6;

export const TEXT_VARIANTS = {
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 20 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 17 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 14 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: FONT_FAMILIES.bold, fontSize: 11 },
  time: { fontFamily: FONT_FAMILIES.mono, fontSize: 20 },
  mono: { fontFamily: FONT_FAMILIES.mono, fontSize: 14, lineHeight: 20 },
  monoCaption: { fontFamily: FONT_FAMILIES.mono, fontSize: 12, lineHeight: 16 },
};

/** The limit on system text scaling for controls that share one row and cannot wrap. */
export const COMPACT_FONT_SCALE = 1.2;

export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.35)';

/** The timer's signal colours. */
export const SIGNAL_COLORS = {
  readyOnLight: '#00843d',
  readyOnDark: '#3ddc84',
  firstWarning: '#ffd500',
  finalWarning: '#ff8a1f',
  overrun: '#c41e1e',
};

export const CUBE_COLORS = {
  U: { name: 'white', color: '#f4f4f4' },
  R: { name: 'red', color: '#c41e1e' },
  F: { name: 'green', color: '#009b48' },
  D: { name: 'yellow', color: '#ffd500' },
  L: { name: 'orange', color: '#ff5800' },
  B: { name: 'blue', color: '#0051ba' },
};

export const CUBE_PLASTIC_COLOR = '#1b1b1d';
