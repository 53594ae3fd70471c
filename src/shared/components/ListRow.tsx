import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  /** A string, or nested `Text` elements. */
  subtitle?: ReactNode;
  /** Replaces the row's text as the accessible name. */
  accessibleName?: string;
  leading?: ReactNode;
  /** Defaults to a chevron in a pressable row. Only a row without `onPress` can hold a control. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

/** A row of a `CardList`. */
export function ListRow({
  title,
  subtitle,
  accessibleName,
  leading,
  trailing,
  isDestructive = false,
  onPress,
}: ListRowProps): ReactElement {
  const { tw, colors } = useTheme();
  const rowStyle = tw`min-h-14 flex-row items-center gap-3 px-3.5 py-2.5`;
  const content = (
    <>
      {leading}
      <View style={tw`flex-1`}>
        <Text
          numberOfLines={2}
          style={tw.style('type-name text-left', isDestructive && 'text-danger')}
        >
          {title}
        </Text>
        {Boolean(subtitle) && <Text style={tw`type-caption`}>{subtitle}</Text>}
      </View>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable aria-label={accessibleName} onPress={onPress} style={rowStyle}>
      {content}
      {trailing === undefined && <ChevronRight size={18} color={colors.secondaryText} />}
    </Touchable>
  );
}
