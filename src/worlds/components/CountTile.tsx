import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';

import { formatNumber } from '../../domain/text';
import { AccentCard } from '../../shared/components/AccentCard';
import { IconBadge } from '../../shared/components/IconBadge';
import { Touchable } from '../../shared/components/Touchable';
import type { AccentName } from '../../shared/theme/palette';
import { useIsLargeText } from '../../shared/layout/useIsLargeText';
import { useTheme } from '../../shared/theme/useTheme';

/** Below this window width, the longest label does not fit beside a full-size badge. */
const COMPACT_WINDOW_WIDTH = 380;

interface CountTileProps {
  label: string;
  count: number;
  icon: LucideIcon;
  accent: AccentName;
  onPress: () => void;
}

export function CountTile({ label, count, icon, accent, onPress }: CountTileProps): ReactElement {
  const { tw } = useTheme();
  const isCompact = useWindowDimensions().width < COMPACT_WINDOW_WIDTH;
  const isLargeText = useIsLargeText();
  return (
    <Touchable aria-label={`${label}: ${formatNumber(count)}`} onPress={onPress}>
      <AccentCard accent={accent}>
        <View
          style={tw.style(
            'flex-row items-center py-2.5',
            isCompact ? 'gap-1.5 pl-2 pr-1' : 'gap-2.5 px-3',
          )}
        >
          <IconBadge icon={icon} tone={accent} size={isCompact ? 32 : 40} />
          <View
            style={tw.style(
              isLargeText ? 'flex-1 flex-row flex-wrap items-center gap-x-3' : 'shrink',
            )}
          >
            <Text style={tw.style(`type-title text-[22px] leading-[25px] text-${accent}-title`)}>
              {formatNumber(count)}
            </Text>
            <Text
              style={tw.style(
                `type-label font-semibold text-${accent}-text`,
                isCompact && 'text-[13px]',
              )}
            >
              {label}
            </Text>
          </View>
        </View>
      </AccentCard>
    </Touchable>
  );
}
