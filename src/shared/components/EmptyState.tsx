import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';

import { useWidthClass } from '../layout/useWidthClass';
import { useTheme } from '../theme/useTheme';

interface EmptyStateProps {
  /** A `CardFan` for a screen with no content yet; an `IconBadge` for no results or an error. */
  illustration: ReactNode;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Centres itself in a `ScreenScrollView`. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { tw } = useTheme();
  const gapClass = useWidthClass() === 'narrow' ? 'gap-1' : 'gap-2.5';
  return (
    <View style={tw.style('w-full max-w-90 grow justify-center self-center pb-12 pt-4', gapClass)}>
      <View style={tw`items-center pb-2`}>{illustration}</View>
      <Text role="heading" style={tw`type-title text-center text-[24px] leading-[30px]`}>
        {title}
      </Text>
      <Text style={tw`type-body px-2 text-center text-secondary`}>{message}</Text>
      {children && <View style={tw`gap-3 pt-3`}>{children}</View>}
    </View>
  );
}
