import { themes, type Theme } from './palettes';

/** Relative luminance of a #RRGGBB colour, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5)
  );
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first) + 0.05, getLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

function listTextPairs({
  colors,
  tones,
  tints,
}: Theme): [text: string, background: string][] {
  const toneColors = Object.values(tones);
  const textColors = [
    colors.text,
    colors.secondaryText,
    colors.link,
    ...toneColors.map(tone => tone.text),
  ];
  const backgrounds = [
    colors.background,
    colors.surface,
    colors.elevated,
    colors.input,
  ];

  return [
    [colors.onAccent, colors.accent],
    [colors.onDestructive, colors.destructive],
    ...textColors.flatMap(text =>
      backgrounds.map((background): [string, string] => [text, background]),
    ),
    ...Object.values(tints).map(({ text, fill }): [string, string] => [
      text,
      fill,
    ]),
    ...toneColors.flatMap(({ text, fill }): [string, string][] => [
      [text, fill],
      [colors.text, fill],
      [colors.secondaryText, fill],
    ]),
  ];
}

test.each(Object.values(themes))(
  'gives all text a contrast of 4.5 or more in the $scheme theme',
  theme => {
    const failingPairs = listTextPairs(theme).filter(
      ([text, background]) => getContrast(text, background) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  },
);
