import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { formatNumber } from '../../domain/text';
import { IconBadge, type BadgeTone } from '../../shared/components/IconBadge';
import { Touchable } from '../../shared/components/Touchable';
import { COMPACT_FONT_SCALE_LIMIT } from '../../shared/layout/fontScaleLimits';
import { useTheme } from '../../shared/theme/useTheme';

interface DrawerRowProps {
  label: string;
  icon: LucideIcon;
  tone?: BadgeTone;
  count?: number;
  onPress: () => void;
}

export function DrawerRow({ label, icon, tone, count, onPress }: DrawerRowProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable role="link" onPress={onPress} style={tw`min-h-12 flex-row items-center gap-3 px-4`}>
      <IconBadge icon={icon} tone={tone} size={34} />
      <Text
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={tw`type-name flex-1 font-semibold`}
      >
        {label}
      </Text>
      {count !== undefined && (
        <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT} style={tw`type-caption font-bold`}>
          {formatNumber(count)}
        </Text>
      )}
    </Touchable>
  );
}
