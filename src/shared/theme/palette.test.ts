import { getAccents, THEME_COLORS } from './palette';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  function getChannel(offset: number): number {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getLowestContrast(textColors: string[], backgroundColors: string[]): number {
  const ratios = textColors.flatMap((textColor) =>
    backgroundColors.map((backgroundColor) => {
      const ratio = (getLuminance(textColor) + 0.05) / (getLuminance(backgroundColor) + 0.05);
      return Math.max(ratio, 1 / ratio);
    }),
  );
  return Math.min(...ratios);
}

describe.each(Object.entries(THEME_COLORS))('the %s theme', (_themeName, colors) => {
  const surfaces = [colors.background, colors.card];

  it('has sufficient contrast for text on its surfaces', () => {
    const textColors = [
      colors.text,
      colors.secondaryText,
      colors.primary,
      colors.danger,
      colors.warningText,
    ];

    expect(getLowestContrast(textColors, surfaces)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('has sufficient contrast on a primary button', () => {
    expect(getLowestContrast([colors.onPrimary], [colors.primary])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it('has sufficient contrast on a warning', () => {
    expect(
      getLowestContrast([colors.warningText, colors.text], [colors.warningFill]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each([false, true])(
    'has sufficient accent contrast when isColorBlind is %s',
    (isColorBlind) => {
      const contrasts = Object.values(getAccents(colors.isDark, isColorBlind)).map((accent) =>
        getLowestContrast([accent.title, accent.text], [accent.fill, ...surfaces]),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
