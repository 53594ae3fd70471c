import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Button } from '../components/Button';
import { useServices } from '../state/appContext';
import type { FileExport } from './useFileExport';

interface ExportButtonsProps {
  shareLabel: string;
  fileExport: FileExport;
  isDisabled?: boolean;
}

/** A button for each destination that the device has, for a `ButtonRow` or a `ScreenFooter`. */
export function ExportButtons({
  shareLabel,
  fileExport: { run, isPending },
  isDisabled = false,
}: ExportButtonsProps): ReactElement {
  const { directoryExporter } = useServices();
  return (
    <>
      {directoryExporter && (
        <Button
          label="Save to a folder"
          icon={FolderDown}
          isDisabled={isDisabled || isPending}
          onPress={() => run(directoryExporter)}
        />
      )}
      <Button
        label={shareLabel}
        icon={Share}
        variant="primary"
        isBusy={isPending}
        isDisabled={isDisabled}
        onPress={() => run('shareSheet')}
      />
    </>
  );
}
