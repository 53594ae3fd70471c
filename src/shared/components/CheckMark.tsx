import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/useTheme';

/** Shows the state of a row that has the checkbox role. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <View
      style={tw.style(
        'size-6 items-center justify-center rounded-full border-2',
        isChecked ? 'border-primary bg-primary' : 'border-secondary',
      )}
    >
      {isChecked && <Check size={15} strokeWidth={3.2} color={colors.onPrimary} />}
    </View>
  );
}
