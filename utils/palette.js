import { getContrast, getLuminance, mix, toHex } from 'color2k';
import { SIGNAL_COLORS } from './tokens';

export const BACKGROUNDS = [
  { name: 'Paper', color: '#F8F8F8' },
  { name: 'Cream', color: '#FFF8E1' },
  { name: 'Ice', color: '#E0F7FA' },
  { name: 'Rose', color: '#F8CFDD' },
  { name: 'Forest', color: '#14452F' },
  { name: 'Navy', color: '#0D3570' },
  { name: 'Dusk', color: '#292838' },
  { name: 'Night', color: '#121212' },
];

export const DEFAULT_BACKGROUND = BACKGROUNDS[0].color;

const BLACK = '#000000';
const WHITE = '#ffffff';
/** The relative luminance at which CIE L* is 50, half of the perceptual scale. */
const MID_LIGHTNESS_LUMINANCE = ((50 + 16) / 116) ** 3;
/** Below this, a card can be lighter than the background and keep white text readable. */
const DEEP_LUMINANCE = 0.07;
const TEXT_CONTRAST = 4.5;
const OUTLINE_CONTRAST = 3;
const BLEND_STEP_COUNT = 20;

const blendColors = (from, to, weight) => toHex(mix(from, to, weight));

const isDarkColor = (color) => getLuminance(color) < MID_LIGHTNESS_LUMINANCE;

export const getInkColor = (background) => (isDarkColor(background) ? WHITE : BLACK);

const getSurfaceColor = (background) => {
  if (!isDarkColor(background)) {
    return blendColors(background, WHITE, 0.6);
  }
  return getLuminance(background) < DEEP_LUMINANCE
    ? blendColors(background, WHITE, 0.08)
    : blendColors(background, BLACK, 0.3);
};

/** Derives every interface colour from `background`, so that any colour gives a readable screen. */
export const createPalette = (background) => {
  const isDark = isDarkColor(background);
  const ink = getInkColor(background);
  const surface = getSurfaceColor(background);

  /** Blends `color` towards the ink until it has `minContrast` on the background and on cards. */
  const ensureContrast = (color, minContrast) => {
    for (let step = 0; step < BLEND_STEP_COUNT; step += 1) {
      const candidate = blendColors(color, ink, step / BLEND_STEP_COUNT);
      if (
        [background, surface].every((backdrop) => getContrast(candidate, backdrop) >= minContrast)
      ) {
        return candidate;
      }
    }
    return ink;
  };

  return {
    isDark,
    background,
    surface,
    ink,
    inverseInk: isDark ? BLACK : WHITE,
    mutedInk: ensureContrast(blendColors(background, ink, 0.64), TEXT_CONTRAST),
    border: ensureContrast(blendColors(background, ink, 0.3), OUTLINE_CONTRAST),
    ready: isDark ? SIGNAL_COLORS.readyOnDark : SIGNAL_COLORS.readyOnLight,
    divider: blendColors(surface, ink, 0.14),
    accent: ensureContrast(isDark ? '#ff7b72' : '#c62828', TEXT_CONTRAST),
    positive: ensureContrast(isDark ? '#5fd68b' : '#007a38', TEXT_CONTRAST),
    info: ensureContrast(isDark ? '#79b8ff' : '#0051ba', TEXT_CONTRAST),
  };
};

/** Accepts spaces, either case, no `#` and three digits. Returns `#RRGGBB`, or null if invalid. */
export const parseHexColor = (text) => {
  const digits = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/.exec(text.replace(/\s/g, '').toUpperCase())?.[1];
  if (!digits) {
    return null;
  }
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
};
