import { GRADIENTS, PALETTES, TYPE } from './tokens';

function channels(colour) {
  if (colour.startsWith('#')) return [...colour.match(/\w\w/g).map((hex) => parseInt(hex, 16)), 1];
  return colour.match(/[\d.]+/g).map(Number);
}

/** The colour seen through layers, bottom one first. */
function flatten(layers) {
  return layers
    .map(channels)
    .reduce((under, over) => under.map((value, at) => value + (over[at] - value) * over[3]));
}

// WCAG 2's definitions.
function luminance(colour) {
  const [r, g, b] = colour
    .map((value) => value / 255)
    .map((v) => (v <= 0.04045 ? v / 12.92 : ((v + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(colour, layers) {
  const [dark, light] = [channels(colour), flatten(layers)].map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s theme', (_, p) => {
  const pages = [p.canvas, p.wash1, p.wash2, p.wash3];
  const surfaces = [[p.raised], ...pages.flatMap((page) => [[page], [page, p.card]])];
  const grounds = surfaces.flatMap((layers) => [layers, [...layers, p.well], [...layers, p.tint]]);
  const lowest = (colour) => Math.min(...grounds.map((layers) => contrast(colour, layers)));

  it.each(['text', 'soft', 'faint', 'accent', 'jade', 'caution', 'danger'])(
    'keeps %s readable on every ground',
    (tone) => {
      expect(lowest(p[tone])).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('keeps outlines visible, and words readable on solid fills', () => {
    expect(lowest(p.edge)).toBeGreaterThanOrEqual(3);
    expect(contrast(p.onAccent, [p.accent])).toBeGreaterThanOrEqual(4.5);
    expect(contrast(p.onSeal, [p.seal])).toBeGreaterThanOrEqual(4.5);
    for (const stop of Object.values(GRADIENTS).flat())
      expect(contrast(p.glyph, [stop])).toBeGreaterThanOrEqual(4.5);
  });
});

it('has no type under 13', () => {
  expect(Math.min(...Object.values(TYPE).map(({ size }) => size))).toBe(13);
});
