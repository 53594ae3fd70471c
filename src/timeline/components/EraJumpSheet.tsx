import type { ReactElement } from 'react';

import { listEraPeriods, type EraPeriod } from '../../domain/timeline/eras';
import { Button } from '../../shared/components/Button';
import { ListSheet } from '../../shared/overlay/ListSheet';
import { useCurrentOverlay } from '../../shared/overlay/useOverlay';
import { useAppNavigation } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { EraRow } from './EraRow';

export function EraJumpSheet({ onSelect }: { onSelect: (eraId: string) => void }): ReactElement {
  const eraPeriods = listEraPeriods(useWorld().eras);
  const { push } = useAppNavigation();
  const { close } = useCurrentOverlay();

  function selectEra(eraId: string): void {
    close();
    onSelect(eraId);
  }

  function openErasScreen(): void {
    close();
    push('Eras');
  }

  function renderEra({ era, period }: EraPeriod): ReactElement {
    return <EraRow era={era} period={period} onPress={() => selectEra(era.id)} />;
  }

  return (
    <ListSheet
      title="Jump to an era"
      rows={eraPeriods}
      getRowKey={({ era }) => era.id}
      renderRow={renderEra}
      actions={
        <>
          <Button label="Cancel" onPress={close} />
          <Button label="Edit eras" onPress={openErasScreen} />
        </>
      }
    />
  );
}
