import {brand, dark, light, tileColors} from '../../Components/theme/palette';

/** Relative luminance, as WCAG defines it. */
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map(color => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const fainterThan = (least, inks, grounds) =>
  inks
    .flatMap(ink => grounds.map(ground => [ink, ground]))
    .filter(pair => contrast(...pair) < least);

test('the measure agrees with known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries({light, dark}))('the %s palette', (_, palette) => {
  const {text, muted, primary, danger, tones} = palette;
  const grounds = [palette.background, palette.surface, palette.field];

  test('text is readable on every ground', () => {
    expect([
      ...fainterThan(4.5, [text, muted, primary, danger], grounds),
      ...fainterThan(4.5, [muted], [palette.hairline]),
      ...fainterThan(4.5, [palette.onPrimary], [primary]),
    ]).toEqual([]);
  });

  test.each(Object.entries(tones))(
    'a %s chip or banner is readable',
    (_tone, {ink, wash}) => {
      expect([
        ...fainterThan(4.5, [ink], [wash, ...grounds]),
        ...fainterThan(4.5, [text, tones.primary.ink], [wash]),
      ]).toEqual([]);
    },
  );

  test('the edge of a control stands out', () => {
    expect(fainterThan(3, [palette.outline], grounds)).toEqual([]);
  });
});

test('white is readable on every tile', () => {
  expect(fainterThan(4.5, [brand.white], Object.values(tileColors))).toEqual(
    [],
  );
});
