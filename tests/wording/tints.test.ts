import fc from 'fast-check';

import { SWATCHES } from '@Constants/swatches';
import { THEMES } from '@Constants/theme';
import { accentTints, tintsOf } from '@Utils/tints';

/** WCAG 2's formulas, written out so that the app's colour library does not judge itself. */
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const hexOf = (number) => `#${number.toString(16).padStart(6, '0').toUpperCase()}`;

function expectReadable({ fill, onFill, card, text }, theme) {
  const pairs = [
    [onFill, fill],
    [theme.text, card],
    ...[card, theme.card, theme.background].map((ground) => [text, ground]),
  ];
  expect(pairs.filter((pair) => !(contrast(...pair) >= 4.5))).toEqual([]);
}

describe.each(Object.values(THEMES))('in the $name theme', (theme) => {
  test('any colour stays readable, and its dot can be seen', () => {
    const extremes = [0xff0000, 0x00ff00, 0x0000ff, 0xffff00, 0x00ffff, 0xff00ff];
    const greys = Array.from({ length: 256 }, (_, level) => level * 0x010101);
    const examples = [...extremes, ...greys].map((number) => [number]);
    fc.assert(
      fc.property(fc.noBias(fc.nat(0xffffff)), (number) => {
        const tints = tintsOf(hexOf(number), theme);
        expectReadable(tints, theme);
        expect(contrast(tints.dot, theme.background)).toBeGreaterThanOrEqual(3);
      }),
      { examples, numRuns: examples.length + 500 },
    );
  });

  test.each(SWATCHES)(
    '$name is readable, and keeps its colour as a dot and a fill',
    ({ colour }) => {
      const tints = tintsOf(colour, theme);
      expectReadable(tints, theme);
      expect([tints.dot, tints.fill]).toEqual([colour, colour]);
      expect(contrast(tints.dot, theme.background)).toBeGreaterThanOrEqual(3);
    },
  );

  test('the accent is readable', () => {
    expectReadable(accentTints(theme), theme);
  });
});
