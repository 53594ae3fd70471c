import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Text } from 'react-native';

import type { WorldDetails } from '../../domain/schemas/worldSchemas';
import { foldText } from '../../domain/text';
import { Button } from '../../shared/components/Button';
import { IconBadge } from '../../shared/components/IconBadge';
import { TextField } from '../../shared/forms/TextField';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { Dialog } from '../../shared/overlay/Dialog';
import { useCurrentOverlay } from '../../shared/overlay/useOverlay';
import {
  useAppNavigation,
  usePreferencesUpdate,
  useRepository,
  useServices,
} from '../../shared/state/appContext';
import { removeWorldPreferences } from '../../shared/state/preferencesStore';
import { useTheme } from '../../shared/theme/useTheme';

export function DeleteWorldDialog({
  world,
}: {
  world: Pick<WorldDetails, 'id' | 'name'>;
}): ReactElement {
  const { tw } = useTheme();
  const { logError } = useServices();
  const repository = useRepository();
  const navigation = useAppNavigation();
  const updatePreferences = usePreferencesUpdate();
  const { close } = useCurrentOverlay();
  const [typedName, setTypedName] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  // Keyboards change case and quote style on their own.
  const isConfirmed = foldText(typedName.trim()) === foldText(world.name);

  const deletion = useAsyncAction(async () => {
    try {
      await repository.deleteWorld(world.id);
      updatePreferences((preferences) => removeWorldPreferences(preferences, world.id));
      navigation.popToWorldList();
      close();
    } catch (error) {
      logError(error);
      setErrorMessage('Couldn’t delete this world. Try again.');
    }
  });

  return (
    <Dialog
      title="Delete this world?"
      message="Its entries, maps, images and restore points will be removed for good. Only a backup file can bring it back."
      badge={<IconBadge icon={Trash} tone="danger" size={56} />}
      actions={
        <>
          <Button label="Cancel" onPress={close} />
          <Button
            label="Delete world"
            variant="danger"
            isDisabled={!isConfirmed}
            isBusy={deletion.isPending}
            onPress={deletion.run}
          />
        </>
      }
    >
      <Text
        selectable
        style={tw`type-name overflow-hidden rounded-control bg-page p-3 text-center`}
      >
        {world.name}
      </Text>
      <TextField
        label="Type its name to confirm"
        autoCorrect={false}
        value={typedName}
        error={errorMessage}
        onChangeText={setTypedName}
      />
    </Dialog>
  );
}
