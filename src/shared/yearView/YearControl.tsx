import Slider from '@react-native-community/slider';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { formatYear } from '../../domain/years';
import { findNearestYearIndex, listChangeYears } from '../../domain/yearView/changeYears';
import { IconButton } from '../components/IconButton';
import { Touchable } from '../components/Touchable';
import { BAR_FONT_SCALE_LIMIT } from '../layout/fontScaleLimits';
import { useOverlay } from '../overlay/useOverlay';
import { useWorldStore } from '../state/appContext';
import { useWorld } from '../state/useWorld';
import { useTheme } from '../theme/useTheme';
import { YearDialog } from './YearDialog';

/** The floating bar of the year view. It renders nothing while no year is selected. */
export function YearControl(): ReactElement | null {
  const { tw, colors } = useTheme();
  const world = useWorld();
  const selectedYear = useWorldStore((state) => state.selectedYear);
  const selectYear = useWorldStore((state) => state.selectYear);
  const showOverlay = useOverlay();
  if (selectedYear === null) {
    return null;
  }

  const changeYears = listChangeYears(world);
  const lastIndex = changeYears.length - 1;
  const selectedIndex = findNearestYearIndex(changeYears, selectedYear);
  const yearText = formatYear(selectedYear, world.yearLabel);

  return (
    <View
      style={tw`surface floating h-14 w-full max-w-170 flex-row items-center gap-1.5 self-center rounded-full pl-2 pr-1.5`}
    >
      <Touchable
        aria-label={`Showing ${yearText}. Type a year`}
        onPress={() => showOverlay(<YearDialog />)}
        style={tw`min-h-11 max-w-[45%] justify-center`}
      >
        <View style={tw`h-9.5 min-w-21 justify-center rounded-full bg-page px-3`}>
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            style={tw`type-button text-center tabular-nums`}
          >
            {yearText}
          </Text>
        </View>
      </Touchable>
      {lastIndex > 0 ? (
        <Slider
          tapToSeek
          aria-label="Year"
          aria-valuemin={0}
          aria-valuemax={lastIndex}
          aria-valuenow={selectedIndex}
          aria-valuetext={yearText}
          // The native slider is not a `View`, so it does not convert the aria props itself.
          accessibilityLabel="Year"
          accessibilityValue={{ text: yearText }}
          step={1}
          maximumValue={lastIndex}
          value={selectedIndex}
          onValueChange={(index) => selectYear(changeYears[Math.round(index)] ?? selectedYear)}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          style={tw`h-11 flex-1`}
        />
      ) : (
        <Text
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={tw`type-caption flex-1 pl-1`}
        >
          Tap the year to change it
        </Text>
      )}
      <IconButton icon={X} label="Clear year" variant="subtle" onPress={() => selectYear(null)} />
    </View>
  );
}
