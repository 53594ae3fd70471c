import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { TrashSubject } from '../../domain/schemas/trashSchemas';
import { formatCount } from '../../domain/text';
import { getRemainingDayCount } from '../../domain/trash/purgeFromTrash';
import { restoreFromTrash } from '../../domain/trash/restoreFromTrash';
import { TextButton } from '../../shared/components/TextButton';
import { EntryThumbnail } from '../../shared/entries/EntryThumbnail';
import { useAsyncAction } from '../../shared/hooks/useAsyncAction';
import { MapThumbnail } from '../../shared/images/MapThumbnail';
import { showToast } from '../../shared/overlay/showToast';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useWorld } from '../../shared/state/useWorld';
import { useWorldUpdate } from '../../shared/state/useWorldUpdate';
import { useTheme } from '../../shared/theme/useTheme';
import { describeTrashSubject } from '../utils/describeTrashSubject';
import { PurgeDialog } from './PurgeDialog';

const MAX_WARNING_DAY_COUNT = 3;
const THUMBNAIL_SIZE = 52;

export function TrashCard({ subject, now }: { subject: TrashSubject; now: number }): ReactElement {
  const { tw } = useTheme();
  const { trashRecords } = useWorld();
  const updateWorld = useWorldUpdate();
  const showOverlay = useOverlay();
  const { id, name } = subject.record;
  const dayCount = getRemainingDayCount(subject, now);

  const restoration = useAsyncAction(async () => {
    const result = await updateWorld((world) => restoreFromTrash(world, id));
    if (result.isSaved) {
      showToast({ message: `Restored ${name}` });
    }
  });

  return (
    <View style={tw`surface rounded-card`}>
      <View style={tw`flex-row items-center gap-3 px-3.5 py-3`}>
        {subject.kind === 'entry' ? (
          <EntryThumbnail entry={subject.record} size={THUMBNAIL_SIZE} />
        ) : (
          <MapThumbnail map={subject.record} size={THUMBNAIL_SIZE} />
        )}
        <View style={tw`flex-1 gap-0.5`}>
          <Text numberOfLines={2} style={tw`type-name`}>
            {name}
          </Text>
          <View style={tw`flex-row flex-wrap justify-between gap-x-3 gap-y-0.5`}>
            <Text style={tw`type-caption shrink`}>
              {describeTrashSubject(subject, trashRecords)}
            </Text>
            <Text
              style={tw.style(
                'type-caption font-bold',
                dayCount <= MAX_WARNING_DAY_COUNT && 'text-danger',
              )}
            >
              {dayCount === 0 ? 'Last chance' : `${formatCount(dayCount, 'day')} left`}
            </Text>
          </View>
        </View>
      </View>
      <View
        style={tw`flex-row flex-wrap-reverse justify-between gap-x-4 border-t border-divider px-3.5`}
      >
        <TextButton
          label="Delete forever"
          accessibleName={`Delete forever: ${name}`}
          icon={Trash}
          isDestructive
          onPress={() =>
            showOverlay(<PurgeDialog title={`Delete ${name} forever?`} subjectIds={[id]} />)
          }
        />
        <TextButton
          label={restoration.isPending ? 'Restoring…' : 'Restore'}
          accessibleName={`Restore ${name}`}
          icon={RotateCcw}
          onPress={restoration.run}
        />
      </View>
    </View>
  );
}
