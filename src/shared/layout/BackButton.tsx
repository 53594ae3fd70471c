import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { Touchable } from '../components/Touchable';
import { useAppNavigation } from '../state/appContext';
import { useTheme } from '../theme/useTheme';
import { BAR_FONT_SCALE_LIMIT } from './fontScaleLimits';

interface BackButtonProps {
  label?: string;
  /** False for the Cancel button of a form. */
  hasArrow?: boolean;
}

export function BackButton({ label = 'Back', hasArrow = true }: BackButtonProps): ReactElement {
  const { tw, colors } = useTheme();
  const { goBack } = useAppNavigation();
  return (
    <Touchable onPress={goBack} style={tw`min-h-11 flex-row items-center gap-1 px-2.5`}>
      {hasArrow && <ArrowLeft size={19} color={colors.secondaryText} />}
      <Text
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        style={tw`type-name font-semibold text-secondary`}
      >
        {label}
      </Text>
    </Touchable>
  );
}
