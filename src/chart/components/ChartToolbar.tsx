import Focus from 'lucide-react-native/icons/focus';
import History from 'lucide-react-native/icons/history';
import Scan from 'lucide-react-native/icons/scan';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';

import { truncateText } from '../../domain/text';
import { Chip } from '../../shared/components/Chip';
import { ChipBar } from '../../shared/components/ChipBar';
import { EntryPickerSheet } from '../../shared/entries/EntryPickerSheet';
import { TagFilter } from '../../shared/entries/TagFilter';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useWorld } from '../../shared/state/useWorld';
import type { ViewportController } from '../../shared/viewport/useViewport';
import { useYearView } from '../../shared/yearView/useYearView';
import type { ChartFilterState } from '../hooks/useChartFilter';

const ZOOM_FACTOR = 1.6;
const MAX_CHIP_NAME_LENGTH = 16;

interface ChartToolbarProps {
  filterState: ChartFilterState;
  viewport: ViewportController;
  onArrange: () => void;
}

export function ChartToolbar({
  filterState,
  viewport,
  onArrange,
}: ChartToolbarProps): ReactElement {
  const { characters } = useWorld();
  const showOverlay = useOverlay();
  const { selectedYear, toggleYearView } = useYearView();
  const { filter, focusCharacter, setFocusCharacterId, setTags } = filterState;

  function openFocusPicker(): void {
    showOverlay(
      <EntryPickerSheet
        title="Focus on a character"
        types={['character']}
        canCreate={false}
        onSelect={([{ id }]) => setFocusCharacterId(id)}
      />,
    );
  }

  return (
    <ChipBar>
      {focusCharacter ? (
        <Chip
          label={truncateText(focusCharacter.name, MAX_CHIP_NAME_LENGTH)}
          accessibleName={`Focus on ${focusCharacter.name}`}
          icon={Focus}
          trailingIcon={X}
          isSelected
          onPress={() => setFocusCharacterId(undefined)}
        />
      ) : (
        <Chip label="Focus" icon={Focus} isSelected={false} onPress={openFocusPicker} />
      )}
      <Chip
        label="Year"
        icon={History}
        isSelected={selectedYear !== null}
        onPress={toggleYearView}
      />
      <Chip label="Arrange" icon={WandSparkles} onPress={onArrange} />
      <Chip label="Fit" icon={Scan} onPress={viewport.fitContent} />
      <TagFilter entries={characters} selectedTags={filter.tags} onChange={setTags} />
      <Chip label="Zoom in" icon={ZoomIn} onPress={() => viewport.zoomBy(ZOOM_FACTOR)} />
      <Chip label="Zoom out" icon={ZoomOut} onPress={() => viewport.zoomBy(1 / ZOOM_FACTOR)} />
    </ChipBar>
  );
}
