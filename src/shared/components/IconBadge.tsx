import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Theme } from '../theme/createTheme';
import type { AccentName } from '../theme/palette';
import { useTheme } from '../theme/useTheme';

export type BadgeTone = AccentName | 'neutral' | 'primary' | 'warning' | 'danger';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: BadgeTone;
  size?: number;
}

function getToneStyle(
  { colors, accents }: Theme,
  tone: BadgeTone,
): { fill: string; color: string } {
  switch (tone) {
    case 'neutral':
      return { fill: 'bg-secondary/15', color: colors.secondaryText };
    case 'primary':
      return { fill: 'bg-primary/15', color: colors.primary };
    case 'warning':
      return { fill: 'bg-warning-fill', color: colors.warningText };
    case 'danger':
      return { fill: 'bg-danger/10', color: colors.danger };
    default:
      return { fill: `bg-${tone}-accent/15`, color: accents[tone].text };
  }
}

/** An icon in a tinted rounded square. */
export function IconBadge({
  icon: Icon,
  tone = 'neutral',
  size = 40,
}: IconBadgeProps): ReactElement {
  const theme = useTheme();
  const { fill, color } = getToneStyle(theme, tone);
  return (
    <View
      aria-hidden
      style={[
        theme.tw.style(`items-center justify-center ${fill}`),
        { width: size, height: size, borderRadius: size * 0.27 },
      ]}
    >
      <Icon size={Math.round(size * 0.52)} color={color} />
    </View>
  );
}
