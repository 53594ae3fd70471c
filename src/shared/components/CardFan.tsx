import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { EntryType } from '../../domain/schemas/entrySchemas';
import { ENTRY_ICONS } from '../entries/entryIcons';
import type { AccentName } from '../theme/palette';
import { useTheme } from '../theme/useTheme';
import { AccentCard } from './AccentCard';
import { IconBadge } from './IconBadge';

const LEFT_STYLE: ViewStyle = {
  transform: [{ translateX: -84 }, { translateY: 26 }, { rotate: '-12deg' }, { scale: 0.86 }],
};
const RIGHT_STYLE: ViewStyle = {
  transform: [{ translateX: 84 }, { translateY: 26 }, { rotate: '12deg' }, { scale: 0.86 }],
};

/** An entry type selects its own icon and accent. */
type CardFace = EntryType | { icon: LucideIcon; accent: AccentName };

interface CardFanProps {
  center: CardFace;
  /** Each side defaults to `center`. */
  left?: CardFace;
  right?: CardFace;
}

function FanCard({ face, style }: { face: CardFace; style?: ViewStyle }): ReactElement {
  const { tw } = useTheme();
  const { icon, accent } =
    typeof face === 'string' ? { icon: ENTRY_ICONS[face], accent: face } : face;
  return (
    <View style={[tw`floating absolute rounded-control`, style]}>
      <AccentCard accent={accent} style={tw`h-35 w-27.5`}>
        <View style={tw`items-center gap-1.5 pt-3.5`}>
          <IconBadge icon={icon} tone={accent} size={46} />
          <View style={tw.style(`mt-2 h-1.75 w-18 rounded-full bg-${accent}-border`)} />
          <View style={tw.style(`h-1.75 w-12 rounded-full bg-${accent}-border/50`)} />
        </View>
      </AccentCard>
    </View>
  );
}

/** The illustration of an empty screen: three overlapping index cards. */
export function CardFan({ center, left, right }: CardFanProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`h-42 w-64 items-center`}>
      <FanCard face={left ?? center} style={LEFT_STYLE} />
      <FanCard face={right ?? center} style={RIGHT_STYLE} />
      <FanCard face={center} />
    </View>
  );
}
