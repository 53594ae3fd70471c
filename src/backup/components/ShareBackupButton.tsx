import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Button } from '../../shared/components/Button';
import { useServices } from '../../shared/state/appContext';
import { useBackupExport } from '../hooks/useBackupExport';
import { BACKUP_MIME_TYPE } from '../utils/backupFormat';

export function ShareBackupButton(): ReactElement {
  const { shareSheet } = useServices();
  const { run, isPending } = useBackupExport(async (uri) => {
    await shareSheet.shareFile(uri, BACKUP_MIME_TYPE);
    return 'unknown';
  });
  return (
    <Button label="Export backup" icon={Share} variant="primary" isBusy={isPending} onPress={run} />
  );
}
