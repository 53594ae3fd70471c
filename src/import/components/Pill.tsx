import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { AccentName } from '../../shared/theme/palette';
import { useTheme } from '../../shared/theme/useTheme';

interface PillProps {
  label: string;
  icon: LucideIcon;
  trailingIcon?: LucideIcon;
  accent?: AccentName;
}

/** A small label in the shape of a chip. It is not a control. */
export function Pill({
  label,
  icon: Icon,
  trailingIcon: TrailingIcon,
  accent,
}: PillProps): ReactElement {
  const { tw, colors, accents } = useTheme();
  const iconColor = accent ? accents[accent].text : colors.secondaryText;
  return (
    <View
      style={tw.style(
        'min-h-7.5 max-w-full flex-row items-center gap-1.5 rounded-sheet border px-2.5 py-0.5',
        accent ? `border-${accent}-border bg-${accent}-fill` : 'border-outline',
      )}
    >
      <Icon size={14} color={iconColor} style={tw`shrink-0`} />
      <Text
        numberOfLines={2}
        style={tw.style(
          'type-label shrink text-[13px]',
          accent ? `text-${accent}-title` : 'text-secondary',
        )}
      >
        {label}
      </Text>
      {TrailingIcon && <TrailingIcon size={14} color={iconColor} style={tw`shrink-0`} />}
    </View>
  );
}
