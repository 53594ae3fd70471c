import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { formatNumber } from '../../domain/text';
import { IconButton } from '../../shared/components/IconButton';
import { BAR_FONT_SCALE_LIMIT } from '../../shared/layout/fontScaleLimits';
import { useTheme } from '../../shared/theme/useTheme';
import type { PinCluster } from '../utils/clusterPins';

interface PinPagerProps {
  cluster: PinCluster;
  selectedPinId: string;
  onSelect: (pinId: string) => void;
}

/** Steps through the pins that share one marker. */
export function PinPager({ cluster, selectedPinId, onSelect }: PinPagerProps): ReactElement {
  const { tw } = useTheme();
  const index = cluster.findIndex(({ pin }) => pin.id === selectedPinId);
  const previous = cluster.at(index - 1) ?? cluster[0];
  const next = cluster.at(index + 1) ?? cluster[0];
  return (
    <View
      style={tw`-mx-3.5 -mb-3.5 flex-row items-center justify-between border-t border-divider px-1`}
    >
      <IconButton
        icon={ChevronLeft}
        label="Previous pin"
        variant="subtle"
        onPress={() => onSelect(previous.pin.id)}
      />
      <Text maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT} style={tw`type-label tabular-nums`}>
        {`${formatNumber(index + 1)} of ${formatNumber(cluster.length)} here`}
      </Text>
      <IconButton
        icon={ChevronRight}
        label="Next pin"
        variant="subtle"
        onPress={() => onSelect(next.pin.id)}
      />
    </View>
  );
}
