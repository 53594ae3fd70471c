import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../components/IconButton';
import { COMPACT_FONT_SCALE_LIMIT } from '../layout/fontScaleLimits';
import { useTheme } from '../theme/useTheme';
import type { BareInputProps } from './BareInput';
import { FramedInput } from './FramedInput';

interface SearchFieldProps extends BareInputProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(inputProps: SearchFieldProps): ReactElement {
  const { tw, colors } = useTheme();
  const { placeholder, value, onChangeText } = inputProps;
  return (
    <FramedInput
      isPill
      role="searchbox"
      aria-label={placeholder}
      autoCorrect={false}
      returnKeyType="search"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      leading={
        <View style={tw`pl-4 pr-1`}>
          <Search size={19} color={colors.secondaryText} />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon={CircleX}
            label="Clear search"
            variant="subtle"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}
