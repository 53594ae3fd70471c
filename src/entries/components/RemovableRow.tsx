import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../shared/components/IconButton';
import { ListRow } from '../../shared/components/ListRow';
import { useTheme } from '../../shared/theme/useTheme';

interface RemovableRowProps extends ComponentProps<typeof ListRow> {
  onRemove: () => void;
}

/** A `ListRow` with a separate remove button at its end. `onPress` edits the row. */
export function RemovableRow({ onRemove, ...rowProps }: RemovableRowProps): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`flex-row items-center`}>
      <View style={tw`-mr-3 flex-1`}>
        <ListRow
          trailing={rowProps.onPress && <Pencil size={17} color={colors.secondaryText} />}
          {...rowProps}
        />
      </View>
      <IconButton icon={X} label={`Remove ${rowProps.title}`} variant="subtle" onPress={onRemove} />
    </View>
  );
}
