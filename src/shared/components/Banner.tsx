import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

const TONES = {
  neutral: { classes: '', colorName: 'secondaryText' },
  warning: { classes: 'border-warning/30 bg-warning-fill', colorName: 'warningText' },
} as const;

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: keyof typeof TONES;
  onPress?: () => void;
}

export function Banner({
  icon: Icon,
  message,
  tone = 'neutral',
  onPress,
}: BannerProps): ReactElement {
  const { tw, colors } = useTheme();
  const { classes, colorName } = TONES[tone];
  const color = colors[colorName];
  const bannerStyle = tw.style(
    `surface min-h-11 flex-row items-center gap-2 rounded-control px-3 py-2.5 ${classes}`,
  );
  const content = (
    <>
      <Icon size={18} color={color} />
      <Text style={[tw`type-label flex-1`, { color }]}>{message}</Text>
    </>
  );
  if (!onPress) {
    return <View style={bannerStyle}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} style={bannerStyle}>
      {content}
      <ChevronRight size={18} color={color} />
    </Touchable>
  );
}
