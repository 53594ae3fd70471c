import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { listEntries } from '../../domain/queries/entryQueries';
import { formatCount } from '../../domain/text';
import { formatYear } from '../../domain/years';
import { COMPACT_FONT_SCALE_LIMIT } from '../../shared/layout/fontScaleLimits';
import { useIsWideScreen } from '../../shared/layout/useIsWideScreen';
import { usePageInsets } from '../../shared/layout/usePageInsets';
import { useWorld } from '../../shared/state/useWorld';
import { useTheme } from '../../shared/theme/useTheme';
import { WorldCover } from './WorldCover';

/** The height of the cover between the status bar and the world's name. */
const PHONE_IMAGE_HEIGHT = 96;
const TABLET_IMAGE_HEIGHT = 220;

export function HubCover(): ReactElement {
  const { tw } = useTheme();
  const world = useWorld();
  const safeArea = useSafeAreaInsets();
  const { horizontal } = usePageInsets();
  const imageHeight = useIsWideScreen() ? TABLET_IMAGE_HEIGHT : PHONE_IMAGE_HEIGHT;
  return (
    <WorldCover
      world={world}
      style={[
        tw`rounded-b-sheet pb-3.5`,
        {
          paddingTop: safeArea.top + imageHeight,
          paddingHorizontal: horizontal,
          marginHorizontal: -horizontal,
        },
      ]}
    >
      <Text
        role="heading"
        numberOfLines={3}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={tw`type-display text-on-image`}
      >
        {world.name}
      </Text>
      <Text style={tw`type-label font-semibold text-on-image`}>
        {formatCount(listEntries(world).length, 'entry', 'entries')}
        {world.currentYear !== null && ` · Now ${formatYear(world.currentYear, world.yearLabel)}`}
      </Text>
    </WorldCover>
  );
}
