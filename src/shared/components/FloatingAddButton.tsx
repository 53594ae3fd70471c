import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { usePageInsets } from '../layout/usePageInsets';
import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

interface FloatingAddButtonProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

export function FloatingAddButton({ label, onPress }: FloatingAddButtonProps): ReactElement {
  const { tw, colors } = useTheme();
  const { horizontal, bottom } = usePageInsets();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        tw`floating absolute size-14.5 items-center justify-center rounded-full bg-primary`,
        { right: horizontal, bottom },
      ]}
    >
      <Plus size={28} color={colors.onPrimary} />
    </Touchable>
  );
}
