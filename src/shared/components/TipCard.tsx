import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT } from '../layout/fontScaleLimits';
import { usePreferences, usePreferencesUpdate } from '../state/appContext';
import { useTheme } from '../theme/useTheme';
import { IconBadge } from './IconBadge';
import { IconButton } from './IconButton';

interface TipCardProps {
  tipId: 'chart' | 'map';
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Introduces a feature until the user dismisses it. */
export function TipCard({ tipId, icon, title, message }: TipCardProps): ReactElement | null {
  const { tw } = useTheme();
  const dismissedTipIds = usePreferences((preferences) => preferences.dismissedTipIds);
  const updatePreferences = usePreferencesUpdate();
  if (dismissedTipIds.includes(tipId)) {
    return null;
  }
  return (
    <View style={tw`surface floating flex-row items-center gap-3 rounded-card py-2.5 pl-3.5 pr-1`}>
      <IconBadge icon={icon} tone="primary" />
      <View style={tw`flex-1`}>
        <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} style={tw`type-label`}>
          {title}
        </Text>
        <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} style={tw`type-caption`}>
          {message}
        </Text>
      </View>
      <IconButton
        icon={X}
        label="Dismiss tip"
        variant="subtle"
        onPress={() => updatePreferences({ dismissedTipIds: [...dismissedTipIds, tipId] })}
      />
    </View>
  );
}
