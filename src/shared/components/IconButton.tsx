import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { classes: '', colorName: 'text', iconSize: 24 },
  subtle: { classes: '', colorName: 'secondaryText', iconSize: 20 },
  onImage: { classes: '', colorName: 'onImage', iconSize: 24 },
  floating: { classes: 'surface floating', colorName: 'text', iconSize: 21 },
  floatingSelected: { classes: 'floating bg-foreground', colorName: 'background', iconSize: 21 },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'plain',
  isDisabled = false,
  onPress,
}: IconButtonProps): ReactElement {
  const { tw, colors } = useTheme();
  const { classes, colorName, iconSize } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={tw.style(
        'size-11 items-center justify-center rounded-full',
        classes,
        isDisabled && 'opacity-40',
      )}
    >
      <Icon size={iconSize} color={colors[colorName]} />
    </Touchable>
  );
}
