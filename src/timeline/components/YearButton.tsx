import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { formatYear } from '../../domain/years';
import { Touchable } from '../../shared/components/Touchable';
import { useAppNavigation } from '../../shared/state/appContext';
import { useTheme } from '../../shared/theme/useTheme';
import { RAIL_WIDTH, YEAR_FONT_SCALE_LIMIT } from '../utils/railMetrics';

interface YearButtonProps {
  year: number;
  yearLabel: string;
  isHighlighted: boolean;
}

/** A year and its dot on the rail. It opens the summary of that year. */
export function YearButton({ year, yearLabel, isHighlighted }: YearButtonProps): ReactElement {
  const { tw } = useTheme();
  const { push } = useAppNavigation();
  return (
    <Touchable
      aria-label={`Summary of ${formatYear(year, yearLabel)}`}
      onPress={() => push('YearSummary', { year })}
      style={tw`min-h-14 pt-3`}
    >
      <View style={tw`flex-row items-center justify-end`}>
        <Text
          maxFontSizeMultiplier={YEAR_FONT_SCALE_LIMIT}
          style={tw.style('type-button', isHighlighted && 'text-primary')}
        >
          {formatYear(year)}
        </Text>
        <View style={[tw`items-center`, { width: RAIL_WIDTH }]}>
          <View
            style={tw.style(
              'rounded-full border-[3px]',
              isHighlighted
                ? 'size-4.5 border-primary bg-primary'
                : 'size-3.5 border-foreground bg-page',
            )}
          />
        </View>
      </View>
      <Text
        numberOfLines={2}
        maxFontSizeMultiplier={YEAR_FONT_SCALE_LIMIT}
        style={[
          tw`type-caption text-right text-[12px] leading-[14px]`,
          { marginRight: RAIL_WIDTH },
        ]}
      >
        {yearLabel}
      </Text>
    </Touchable>
  );
}
