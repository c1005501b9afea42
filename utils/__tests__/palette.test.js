import { getContrast } from 'color2k';
import fc from 'fast-check';
import { BACKGROUNDS, createPalette, getInkColor, parseHexColor } from '../palette';
import { SIGNAL_COLORS } from '../tokens';

const TEXT_TONES = ['ink', 'mutedInk', 'accent', 'positive', 'info'];
/** White on the lightest background that gets white text; the 0.5 threshold allows no more. */
const THRESHOLD_CONTRAST = 4.48;

const colorArbitrary = fc.hexaString({ minLength: 6, maxLength: 6 }).map((digits) => `#${digits}`);

const getLowestContrast = (palette, tones, backdrop) =>
  Math.min(...tones.map((tone) => getContrast(palette[tone], palette[backdrop])));

describe('createPalette', () => {
  it.each([
    ['#121212', '#ffffff'],
    ['#666666', '#ffffff'],
    ['#808080', '#000000'],
    ['#BBBBBB', '#000000'],
    ['#FF9800', '#000000'],
  ])('gives %s the text colour %s', (background, expected) => {
    expect(createPalette(background).ink).toBe(expected);
  });

  it.each([
    ['text', 'background', TEXT_TONES, THRESHOLD_CONTRAST],
    ['text', 'surface', TEXT_TONES, 4.5],
    ['filled controls', 'inverseInk', TEXT_TONES, 4.5],
    ['outlines', 'background', ['border'], 3],
    ['outlines', 'surface', ['border'], 3],
    ['the ready signal', 'surface', ['ready'], 2],
  ])('keeps %s readable against %s for any colour', (_, backdrop, tones, minContrast) => {
    fc.assert(
      fc.property(colorArbitrary, (background) => {
        expect(
          getLowestContrast(createPalette(background), tones, backdrop),
        ).toBeGreaterThanOrEqual(minContrast);
      }),
      { numRuns: 1000 },
    );
  });

  it.each(BACKGROUNDS)('meets WCAG AA on the $name preset', ({ color }) => {
    expect(
      getLowestContrast(createPalette(color), TEXT_TONES, 'background'),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it.each(Object.entries(SIGNAL_COLORS))('meets WCAG AA on the %s signal', (_, color) => {
    expect(getContrast(getInkColor(color), color)).toBeGreaterThanOrEqual(4.5);
  });
});

describe('parseHexColor', () => {
  it.each(['#1E90FF', '1e90ff', ' # 1e 90 ff '])('reads %j', (text) => {
    expect(parseHexColor(text)).toBe('#1E90FF');
  });

  it('expands three digits', () => {
    expect(parseHexColor('f80')).toBe('#FF8800');
  });

  it.each(['', '#12', '#12345', 'blue', '#GGGGGG'])('rejects %j', (text) => {
    expect(parseHexColor(text)).toBeNull();
  });
});
