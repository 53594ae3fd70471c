import FolderDown from 'lucide-react-native/icons/folder-down';
import type { ReactElement } from 'react';

import type { DirectoryExporter } from '../../services/documentServices';
import { Button } from '../../shared/components/Button';
import { useBackupExport } from '../hooks/useBackupExport';

export function SaveBackupButton({ exporter }: { exporter: DirectoryExporter }): ReactElement {
  const { run, isPending } = useBackupExport((uri) => exporter.saveFile(uri));
  return <Button label="Save to a folder" icon={FolderDown} isBusy={isPending} onPress={run} />;
}
