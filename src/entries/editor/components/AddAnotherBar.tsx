import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { TextButton } from '../../../shared/components/TextButton';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { usePageInsets } from '../../../shared/layout/usePageInsets';
import { useTheme } from '../../../shared/theme/useTheme';
import { KeyboardBar } from './KeyboardBar';

interface AddAnotherBarProps {
  /** The bar confirms the previous save itself, because the keyboard would cover a toast. */
  lastSavedName: string | undefined;
  onPress: () => void;
}

export function AddAnotherBar({ lastSavedName, onPress }: AddAnotherBarProps): ReactElement {
  const { tw } = useTheme();
  const { horizontal } = usePageInsets();
  const confirmation = lastSavedName && `Saved ${lastSavedName}`;
  useAnnouncement(confirmation);
  return (
    <KeyboardBar label="New entry">
      <View
        style={[tw`flex-row items-center justify-end gap-2`, { paddingHorizontal: horizontal }]}
      >
        <Text numberOfLines={1} style={tw`type-caption flex-1`}>
          {confirmation}
        </Text>
        <TextButton label="Save and add another" icon={Plus} onPress={onPress} />
      </View>
    </KeyboardBar>
  );
}
