import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { Button } from '../components/Button';
import { useTheme } from '../theme/useTheme';
import { Dialog } from './Dialog';

export interface TaskProgress {
  fraction: number;
  isCancelled: boolean;
}

interface ProgressDialogProps {
  title: string;
  progressStore: StoreApi<TaskProgress>;
}

/** Only the Cancel button stops a task: an accidental press on the backdrop must not. */
function ignoreDismissal(): void {}

export function ProgressDialog({ title, progressStore }: ProgressDialogProps): ReactElement {
  const { tw } = useTheme();
  const { fraction, isCancelled } = useStore(progressStore);
  const percentage = Math.round(fraction * 100);
  return (
    <Dialog
      title={title}
      message="Keep Realmfolio open until this finishes."
      onDismiss={ignoreDismissal}
      actions={
        <Button
          label="Cancel"
          isBusy={isCancelled}
          onPress={() => progressStore.setState({ isCancelled: true })}
        />
      }
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={tw`flex-row items-center gap-3 py-1`}
      >
        <View style={tw`h-2.5 flex-1 overflow-hidden rounded-full bg-divider`}>
          <View style={[tw`h-full rounded-full bg-primary`, { width: `${percentage}%` }]} />
        </View>
        <Text style={tw`type-label min-w-10 text-right`}>{percentage}%</Text>
      </View>
    </Dialog>
  );
}
