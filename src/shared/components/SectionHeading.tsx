import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { TextButton, type TextButtonProps } from './TextButton';

export interface SectionHeadingProps {
  icon: LucideIcon;
  title: string;
  action?: TextButtonProps;
}

export function SectionHeading({ icon: Icon, title, action }: SectionHeadingProps): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
      <View style={tw`min-h-11 max-w-full flex-row items-center gap-2 py-1`}>
        <Icon size={19} color={colors.secondaryText} />
        <Text role="heading" style={tw`type-heading shrink`}>
          {title}
        </Text>
      </View>
      {action && <TextButton isTrailing {...action} />}
    </View>
  );
}
