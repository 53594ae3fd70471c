import type { ReactElement } from 'react';

import { useBackupImport } from '../../src/backup/hooks/useBackupImport';
import { DraftOffers } from '../../src/entries/editor/drafts/DraftOffers';
import { useWorldRecovery } from '../../src/recovery/hooks/useWorldRecovery';
import { useSampleWorld } from '../../src/sample/hooks/useSampleWorld';
import { WorldListScreen } from '../../src/worlds/screens/WorldListScreen';

/** Connects the world list to the features that add or recover a world. */
export function WorldListRoute(): ReactElement {
  const sampleWorldAction = useSampleWorld();
  const importBackup = useBackupImport();
  const offerRecovery = useWorldRecovery();
  return (
    <WorldListScreen
      notices={<DraftOffers />}
      sampleWorldAction={sampleWorldAction}
      onImportBackup={importBackup}
      onLoadFailure={offerRecovery}
    />
  );
}
