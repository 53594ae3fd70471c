import type { ReactElement } from 'react';

import { listEraPeriods, type EraPeriod } from '../../domain/timeline/eras';
import { Button } from '../../shared/components/Button';
import { VirtualList } from '../../shared/layout/VirtualList';
import { Sheet } from '../../shared/overlay/Sheet';
import { useCurrentOverlay } from '../../shared/overlay/useOverlay';
import { useAppNavigation } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { EraRow } from './EraRow';

/** Up to this count, the sheet fits its content instead of holding a virtualised list. */
const MAX_COMPACT_ERA_COUNT = 8;

export function EraJumpSheet({ onSelect }: { onSelect: (eraId: string) => void }): ReactElement {
  const eraPeriods = listEraPeriods(useWorld().eras);
  const { push } = useAppNavigation();
  const { close } = useCurrentOverlay();
  const isCompact = eraPeriods.length <= MAX_COMPACT_ERA_COUNT;

  function selectEra(eraId: string): void {
    close();
    onSelect(eraId);
  }

  function openErasScreen(): void {
    close();
    push('Eras');
  }

  function renderEra({ era, period }: EraPeriod): ReactElement {
    return <EraRow key={era.id} era={era} period={period} onPress={() => selectEra(era.id)} />;
  }

  return (
    <Sheet
      title="Jump to an era"
      isFullHeight={!isCompact}
      actions={
        <>
          <Button label="Cancel" onPress={close} />
          <Button label="Edit eras" onPress={openErasScreen} />
        </>
      }
    >
      {isCompact ? (
        eraPeriods.map(renderEra)
      ) : (
        <VirtualList data={eraPeriods} renderItem={({ item }) => renderEra(item)} />
      )}
    </Sheet>
  );
}
