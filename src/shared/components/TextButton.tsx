import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  /** Replaces `label` as the accessible name. */
  accessibleName?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** Aligns a label that is narrower than the touch target with the target's right edge. */
  isTrailing?: boolean;
  onPress: () => void;
}

export function TextButton({
  label,
  accessibleName,
  icon: Icon,
  isDestructive = false,
  isTrailing = false,
  onPress,
}: TextButtonProps): ReactElement {
  const { tw, colors } = useTheme();
  const color = isDestructive ? colors.danger : colors.primary;
  return (
    <Touchable
      aria-label={accessibleName ?? label}
      onPress={onPress}
      style={tw.style(
        'min-h-11 min-w-11 max-w-full flex-row items-center gap-1 py-1.5',
        isTrailing ? 'justify-end' : 'justify-center',
      )}
    >
      {Icon && <Icon size={16} strokeWidth={2.4} color={color} />}
      <Text style={[tw`type-label shrink text-[15px]`, { color }]}>{label}</Text>
    </Touchable>
  );
}
