import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { Touchable } from '../../shared/components/Touchable';
import { THEME_COLORS, type ThemeName } from '../../shared/theme/palette';
import { useTheme } from '../../shared/theme/useTheme';

const THEME_LABELS: Record<ThemeName, string> = {
  moss: 'Moss',
  parchment: 'Parchment',
  snow: 'Snow',
  mist: 'Mist',
  heather: 'Heather',
  dune: 'Dune',
  dusk: 'Dusk',
  ink: 'Ink',
};

interface ThemeSwatchProps {
  themeName: ThemeName;
  isSelected: boolean;
  onSelect: () => void;
}

export function ThemeSwatch({ themeName, isSelected, onSelect }: ThemeSwatchProps): ReactElement {
  const { tw, colors } = useTheme();
  const { background, card, border, text, isDark } = THEME_COLORS[themeName];
  const label = THEME_LABELS[themeName];
  return (
    <Touchable
      role="radio"
      aria-label={`${label}, ${isDark ? 'dark' : 'light'} theme`}
      aria-checked={isSelected}
      onPress={onSelect}
      style={tw`gap-1`}
    >
      <View
        style={[
          tw`surface h-15.5 items-center justify-center rounded-control`,
          { backgroundColor: background, borderColor: border },
          isSelected && tw`border-2 border-primary`,
        ]}
      >
        <View
          style={[
            tw`h-8.5 w-3/5 justify-center rounded-lg border`,
            { backgroundColor: card, borderColor: border },
          ]}
        >
          <Text
            allowFontScaling={false}
            style={[tw`type-label text-center font-extrabold`, { color: text }]}
          >
            Aa
          </Text>
        </View>
      </View>
      {isSelected && (
        <View
          style={tw`absolute -right-1 -top-1 size-5.5 items-center justify-center rounded-full bg-primary`}
        >
          <Check size={14} strokeWidth={3} color={colors.onPrimary} />
        </View>
      )}
      <Text style={tw`type-caption text-center`}>{label}</Text>
    </Touchable>
  );
}
