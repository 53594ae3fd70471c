import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { nameSchema } from '../../domain/schemas/fieldSchemas';
import { Button } from '../components/Button';
import { useTheme } from '../theme/useTheme';

interface CreateEntryButtonProps {
  name: string;
  isBusy?: boolean;
  onPress: () => void;
}

/** Offers to create an entry from a search query. Renders nothing unless `name` is valid. */
export function CreateEntryButton({
  name,
  isBusy,
  onPress,
}: CreateEntryButtonProps): ReactElement | null {
  const { tw } = useTheme();
  if (!nameSchema.safeParse(name).success) {
    return null;
  }
  return (
    <View style={tw`py-2`}>
      <Button
        label={`Create “${name}”`}
        icon={Plus}
        variant="dashed"
        isBusy={isBusy}
        onPress={onPress}
      />
    </View>
  );
}
