import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { TRASH_RETENTION_DAYS } from '../../domain/limits';
import type { TrashSubject } from '../../domain/schemas/trashSchemas';
import { formatNumber } from '../../domain/text';
import { TextButton } from '../../shared/components/TextButton';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useTheme } from '../../shared/theme/useTheme';
import { PurgeDialog } from './PurgeDialog';

export function TrashListHeader({ subjects }: { subjects: readonly TrashSubject[] }): ReactElement {
  const { tw } = useTheme();
  const showOverlay = useOverlay();

  function confirmPurge(): void {
    showOverlay(
      <PurgeDialog
        title={`Delete all ${formatNumber(subjects.length)} forever?`}
        subjectIds={subjects.map(({ record }) => record.id)}
      />,
    );
  }

  return (
    <View style={tw`flex-row flex-wrap items-center gap-x-4 px-1 pb-2.5`}>
      <Text style={tw`type-secondary min-w-44 flex-1`}>
        Kept for {TRASH_RETENTION_DAYS} days, with their pictures and connections.
      </Text>
      {subjects.length > 1 && (
        <TextButton label="Delete all" isDestructive onPress={confirmPurge} />
      )}
    </View>
  );
}
