import type { LucideIcon } from 'lucide-react-native';
import { useContext, type ReactElement } from 'react';
import { ActivityIndicator, Text, View } from 'react-native';

import { useIsLargeText } from '../layout/useIsLargeText';
import { useTheme } from '../theme/useTheme';
import { IsInButtonRowContext } from './ButtonRow';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classes: 'bg-primary', colorName: 'onPrimary' },
  outlined: { classes: 'surface', colorName: 'text' },
  danger: { classes: 'surface border-danger', colorName: 'danger' },
  dashed: { classes: 'surface rounded-card border-dashed bg-transparent', colorName: 'primary' },
} as const;

interface ButtonProps {
  label: string;
  /** Replaces `label` as the accessible name. */
  accessibleName?: string;
  /** Omitted with large text, which needs the width. */
  icon?: LucideIcon;
  /** A view has at most one primary button. */
  variant?: keyof typeof VARIANTS;
  isBusy?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  accessibleName,
  icon: Icon,
  variant = 'outlined',
  isBusy = false,
  isDisabled = false,
  onPress,
}: ButtonProps): ReactElement {
  const { tw, colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isInRow = useContext(IsInButtonRowContext);
  const { classes, colorName } = VARIANTS[variant];
  const color = colors[colorName];
  return (
    <Touchable
      aria-label={accessibleName ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={tw.style(
        'min-h-12.5 max-w-full justify-center rounded-full py-2',
        classes,
        isInRow ? 'min-w-[30%] grow px-3' : 'px-4.5',
        isDisabled && 'opacity-40',
      )}
    >
      <View style={tw.style('flex-row items-center justify-center gap-2', isBusy && 'opacity-0')}>
        {Icon && !isLargeText && <Icon size={20} color={color} />}
        <Text style={[tw`type-button shrink text-center`, { color }]}>{label}</Text>
      </View>
      {isBusy && <ActivityIndicator aria-hidden color={color} style={tw`absolute inset-0`} />}
    </Touchable>
  );
}
