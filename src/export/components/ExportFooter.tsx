import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Button } from '../../shared/components/Button';
import { ScreenFooter } from '../../shared/layout/ScreenFooter';
import { useServices } from '../../shared/state/appContext';
import type { FileExport } from '../hooks/useFileExport';

interface ExportFooterProps {
  shareLabel: string;
  fileExport: FileExport;
  isDisabled?: boolean;
}

export function ExportFooter({
  shareLabel,
  fileExport: { run, isPending },
  isDisabled = false,
}: ExportFooterProps): ReactElement {
  const { directoryExporter } = useServices();
  return (
    <ScreenFooter>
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
    </ScreenFooter>
  );
}
