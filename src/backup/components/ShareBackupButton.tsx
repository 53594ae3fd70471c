import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Button } from '../../shared/components/Button';
import { useServices } from '../../shared/state/appContext';
import { useBackupExport } from '../hooks/useBackupExport';
import { BACKUP_MIME_TYPE } from '../utils/backupFormat';

export function ShareBackupButton(): ReactElement {
  const { shareSheet } = useServices();
  const { run, isPending } = useBackupExport({
    sendFile: async (uri) => {
      await shareSheet.shareFile(uri, BACKUP_MIME_TYPE);
      return true;
    },
    // The share sheet reports no outcome, so this must not claim that the file was saved.
    confirmation: 'If you sent the backup, check that it arrived',
  });
  return (
    <Button label="Export backup" icon={Share} variant="primary" isBusy={isPending} onPress={run} />
  );
}
