import tokens from './tokens.json';

export type ThemeName = keyof typeof tokens.themes;
export type ThemeColors = (typeof tokens.themes)[ThemeName];
export type AccentName = keyof typeof tokens.accents;
export type AccentColors = (typeof tokens.accents)[AccentName]['light'];

export const LIGHT_THEME_NAMES = ['moss', 'parchment', 'snow', 'mist', 'heather', 'dune'] as const;
export const DARK_THEME_NAMES = ['dusk', 'ink'] as const;
export const THEME_COLORS: Record<ThemeName, ThemeColors> = tokens.themes;

export function getAccents(
  isDark: boolean,
  isColorBlind: boolean,
): Record<AccentName, AccentColors> {
  const standardVariant = isDark ? 'dark' : 'light';
  const colorBlindVariant = isDark ? 'colorBlindDark' : 'colorBlindLight';
  const variant = isColorBlind ? colorBlindVariant : standardVariant;
  const { character, organisation, item, event, location, map } = tokens.accents;
  return {
    character: character[variant],
    organisation: organisation[variant],
    item: item[variant],
    event: event[variant],
    location: location[variant],
    map: map[variant],
  };
}
