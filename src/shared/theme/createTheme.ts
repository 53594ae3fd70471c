import { create, plugin, type Style, type TailwindFn } from 'twrnc';

import type { FontFamily } from './fonts';
import {
  getAccents,
  THEME_COLORS,
  type AccentColors,
  type AccentName,
  type ThemeColors,
  type ThemeName,
} from './palette';

export interface Theme {
  /** Resolves the classes listed in LOOK.md. */
  tw: TailwindFn;
  /** For props that take a colour value, such as the colour of an icon. */
  colors: ThemeColors & { onImage: string };
  accents: Record<AccentName, AccentColors>;
}

function createTextStyle(
  fontFamily: FontFamily,
  fontSize: number,
  lineHeight: number,
  color: string,
): Style {
  return { fontFamily, fontSize, lineHeight, color };
}

function createUtilities({
  text,
  secondaryText,
  card,
  border,
}: ThemeColors): Record<string, Style> {
  return {
    'type-display': createTextStyle('figtree-extrabold', 28, 34, text),
    'type-title': createTextStyle('figtree-extrabold', 21, 27, text),
    'type-heading': createTextStyle('figtree-extrabold', 18, 24, text),
    'type-button': createTextStyle('figtree-extrabold', 16, 21, text),
    'type-name': createTextStyle('figtree-bold', 16, 21, text),
    'type-body': createTextStyle('figtree-regular', 16, 24, text),
    'type-label': createTextStyle('figtree-bold', 14, 19, text),
    'type-secondary': createTextStyle('figtree-regular', 14, 19, secondaryText),
    'type-caption': createTextStyle('figtree-regular', 13, 17, secondaryText),
    // No lineHeight: it misaligns the text of a single-line input on iOS.
    'type-input': {
      fontFamily: 'figtree-regular',
      fontSize: 16,
      color: text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    'font-regular': { fontFamily: 'figtree-regular' },
    'font-italic': { fontFamily: 'figtree-italic' },
    'font-semibold': { fontFamily: 'figtree-semibold' },
    'font-bold': { fontFamily: 'figtree-bold' },
    'font-bold-italic': { fontFamily: 'figtree-bold-italic' },
    'font-extrabold': { fontFamily: 'figtree-extrabold' },
    surface: { backgroundColor: card, borderColor: border, borderWidth: 1.5 },
    floating: { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.22)' },
  };
}

export function createTheme(themeName: ThemeName, isColorBlind: boolean): Theme {
  const colors = { ...THEME_COLORS[themeName], onImage: '#FFFFFF' };
  const accents = getAccents(colors.isDark, isColorBlind);
  const tw = create({
    theme: {
      extend: {
        colors: {
          ...accents,
          page: colors.background,
          card: colors.card,
          foreground: colors.text,
          secondary: colors.secondaryText,
          outline: colors.border,
          divider: colors.divider,
          primary: colors.primary,
          'on-primary': colors.onPrimary,
          'on-image': colors.onImage,
          scrim: '#000000',
          danger: colors.danger,
          warning: colors.warningText,
          'warning-fill': colors.warningFill,
        },
        borderRadius: { control: '12px', card: '16px', dialog: '18px', sheet: '22px' },
      },
    },
    plugins: [plugin(({ addUtilities }) => addUtilities(createUtilities(colors)))],
  });
  return { tw, colors, accents };
}
