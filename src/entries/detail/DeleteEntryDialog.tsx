import MapPin from 'lucide-react-native/icons/map-pin';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useState, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import { TRASH_RETENTION_DAYS } from '../../domain/limits';
import type { Entry } from '../../domain/schemas/entrySchemas';
import { ENTRY_ICONS } from '../../shared/entries/entryIcons';
import { ConfirmDialog } from '../../shared/overlay/ConfirmDialog';
import { useWorld } from '../../shared/state/useWorld';
import { useTheme } from '../../shared/theme/useTheme';
import { listRemovals, type Removal } from './listRemovals';

const REMOVAL_ICONS = { ...ENTRY_ICONS, relationship: Waypoints, pin: MapPin };

interface DeleteEntryDialogProps {
  entry: Entry;
  onConfirm: () => Promise<void>;
}

function RemovalRow({ removal }: { removal: Removal }): ReactElement {
  const { tw, colors } = useTheme();
  const Icon = REMOVAL_ICONS[removal.kind];
  return (
    <View accessible style={tw`flex-row items-center gap-3 bg-page px-3 py-2`}>
      <Icon size={19} color={colors.secondaryText} />
      <View style={tw`flex-1`}>
        <Text style={tw`type-label`}>{removal.title}</Text>
        <Text style={tw`type-caption text-left`}>{removal.names}</Text>
      </View>
    </View>
  );
}

export function DeleteEntryDialog({ entry, onConfirm }: DeleteEntryDialogProps): ReactElement {
  const { tw } = useTheme();
  const world = useWorld();
  // Computed once, so that the list stays in place while the deletion commits.
  const [removals] = useState(() => listRemovals(world, entry));
  const retention = `from Recently deleted for ${TRASH_RETENTION_DAYS} days.`;
  return (
    <ConfirmDialog
      title={`Delete ${entry.name}?`}
      message={
        removals.length > 0
          ? `These connections will be removed too. You can restore everything ${retention}`
          : `You can restore this entry ${retention}`
      }
      confirmLabel="Delete"
      isDestructive
      onConfirm={onConfirm}
    >
      {removals.length > 0 && (
        <View style={tw`gap-px overflow-hidden rounded-control`}>
          {removals.map((removal) => (
            <RemovalRow key={removal.kind} removal={removal} />
          ))}
        </View>
      )}
    </ConfirmDialog>
  );
}
