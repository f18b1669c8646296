import { colorSchemes } from '@/tokens';

/** WCAG 2 relative luminance of "#RRGGBB". */
function getLuminance(color: string) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(pair: string[]) {
  const luminances = pair.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(Object.entries(colorSchemes))(
  'every text colour pair of %s reaches 4.5:1',
  (_name, colors) => {
    const tones = Object.values(colors.tones);
    const surfaces = [colors.background, colors.card, colors.fill, colors.separator];
    const textColors = [colors.text, colors.mutedText, ...tones.map(({ text }) => text)];
    const pairs = [
      ...surfaces.flatMap((surface) => textColors.map((text) => [text, surface])),
      ...tones.flatMap(({ text, tint }) =>
        [text, colors.text, colors.mutedText].map((color) => [color, tint]),
      ),
      ...[colors.primary, colors.primaryInset, colors.danger].map((fill) => [
        colors.onAccent,
        fill,
      ]),
    ];

    expect(pairs.filter((pair) => getContrast(pair) < 4.5)).toEqual([]);
  },
);
