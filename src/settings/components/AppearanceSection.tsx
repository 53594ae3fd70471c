import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';
import { Text, useWindowDimensions } from 'react-native';

import { CardList } from '../../shared/components/CardList';
import { Section } from '../../shared/components/Section';
import { SegmentedControl } from '../../shared/components/SegmentedControl';
import { SwitchRow } from '../../shared/components/SwitchRow';
import { ColumnGrid } from '../../shared/layout/ColumnGrid';
import { usePreferences, usePreferencesUpdate } from '../../shared/state/appContext';
import { DARK_THEME_NAMES, LIGHT_THEME_NAMES } from '../../shared/theme/palette';
import { useTheme } from '../../shared/theme/useTheme';
import { ThemeSwatch } from './ThemeSwatch';

const MAX_FOUR_COLUMN_FONT_SCALE = 1.2;
const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceSection(): ReactElement {
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  const preferences = usePreferences((state) => state);
  const updatePreferences = usePreferencesUpdate();
  return (
    <Section icon={Palette} title="Appearance">
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={preferences.appearance}
        onChange={(appearance) => updatePreferences({ appearance })}
      />
      <ColumnGrid columnCount={fontScale > MAX_FOUR_COLUMN_FONT_SCALE ? 2 : 4} canCellsGrow>
        {LIGHT_THEME_NAMES.map((lightTheme) => (
          <ThemeSwatch
            key={lightTheme}
            themeName={lightTheme}
            isSelected={lightTheme === preferences.lightTheme}
            onSelect={() => updatePreferences({ lightTheme })}
          />
        ))}
        {DARK_THEME_NAMES.map((darkTheme) => (
          <ThemeSwatch
            key={darkTheme}
            themeName={darkTheme}
            isSelected={darkTheme === preferences.darkTheme}
            onSelect={() => updatePreferences({ darkTheme })}
          />
        ))}
      </ColumnGrid>
      <Text style={tw`type-caption text-center`}>Choose one theme for light and one for dark.</Text>
      <CardList>
        <SwitchRow
          label="Colour-blind palette"
          description="Colours that are easier to tell apart"
          value={preferences.isColorBlind}
          onChange={(isColorBlind) => updatePreferences({ isColorBlind })}
        />
        <SwitchRow
          label="Haptics"
          description="A light tap when you pick up or drop"
          value={preferences.isHapticsEnabled}
          onChange={(isHapticsEnabled) => updatePreferences({ isHapticsEnabled })}
        />
      </CardList>
    </Section>
  );
}
