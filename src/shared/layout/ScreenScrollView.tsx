import type { ComponentProps, ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useTheme } from '../theme/useTheme';
import { usePageInsets } from './usePageInsets';

/** The space kept between the caret and the keyboard. */
const CARET_CLEARANCE = 48;

type ScreenScrollViewProps = ComponentProps<typeof KeyboardAwareScrollView> & {
  hasFloatingButton?: boolean;
};

/** The scrolling body of a screen: gutters, gaps, safe area and keyboard avoidance. */
export function ScreenScrollView({
  hasFloatingButton,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  const { tw } = useTheme();
  const { horizontal, bottom } = usePageInsets(hasFloatingButton);
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={CARET_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[
        tw`grow gap-2.5 pt-1.5`,
        { paddingHorizontal: horizontal, paddingBottom: bottom },
        contentContainerStyle,
      ]}
    />
  );
}
