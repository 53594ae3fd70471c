import type { ReactElement } from 'react';
import { ActivityIndicator, Text, View } from 'react-native';

import { Touchable } from '../components/Touchable';
import { useTheme } from '../theme/useTheme';
import { BAR_FONT_SCALE_LIMIT } from './fontScaleLimits';

interface SaveButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

/** The compact primary button in the header of a form. */
export function SaveButton({ isBusy, onPress }: SaveButtonProps): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <Touchable
      aria-label="Save"
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={tw`min-h-11 justify-center pl-1.5 pr-2.5`}
    >
      <View style={tw`min-h-9.5 justify-center rounded-full bg-primary px-4.5`}>
        <Text
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={tw.style('type-button text-[15px] text-on-primary', isBusy && 'opacity-0')}
        >
          Save
        </Text>
        {isBusy && (
          <ActivityIndicator aria-hidden color={colors.onPrimary} style={tw`absolute inset-0`} />
        )}
      </View>
    </Touchable>
  );
}
