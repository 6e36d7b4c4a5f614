import { PALETTES } from './tokens';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a: string, b: string) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const weakerThan = (least: number, pairs: string[][]) => pairs.filter(([a, b]) => contrast(a, b) < least);

test('the contrast of black on white is 21', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(PALETTES))('the %s palette', (_, colors) => {
  const tones = Object.values(colors.tone);

  test('text has a contrast of 4.5 on everything that it lies on', () => {
    const inks = [colors.text, colors.muted, colors.link, colors.primary, ...tones.map(({ text }) => text)];
    const pairs = [
      ...inks.flatMap((ink) => [colors.ground, colors.surface, colors.tint].map((paper) => [ink, paper])),
      ...tones.map(({ text, soft }) => [text, soft]),
      [colors.onPrimary, colors.primary],
      [colors.onPrimary, colors.tone.bad.text],
    ];
    expect(weakerThan(4.5, pairs)).toEqual([]);
  });

  test('outlines, bars, lines and badges have a contrast of 3', () => {
    const marks = [colors.outline, colors.series.current, colors.series.second, colors.series.line];
    const pairs = [
      ...[...marks, ...tones.map(({ fill }) => fill)].map((mark) => [mark, colors.surface]),
      ...Object.values(colors.accent).map((accent) => [accent, colors.onAccent]),
      [colors.series.prior, colors.series.current],
    ];
    expect(weakerThan(3, pairs)).toEqual([]);
  });
});
