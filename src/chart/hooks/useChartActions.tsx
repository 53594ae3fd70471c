import { useState } from 'react';

import type { ChartGraph } from '../../domain/chart/chartGeometry';
import type { Relationship } from '../../domain/schemas/connectionSchemas';
import type { Character } from '../../domain/schemas/entrySchemas';
import { useHaptics } from '../../shared/hooks/useHaptics';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { RelationshipSheet } from '../../shared/relationships/RelationshipSheet';
import { useAppNavigation } from '../../shared/state/appContext';

export interface ChartActions {
  /** The first end of a new relationship, while the second is being chosen. */
  selectedCharacter: Character | undefined;
  clearSelection: () => void;
  /** Chooses the first end of a new relationship, or the second, which opens the sheet. */
  selectCharacter: (characterId: string) => void;
  /** Opens the character's detail screen, or completes a pending selection. */
  pressCharacter: (characterId: string) => void;
  editRelationship: (relationship: Relationship) => void;
}

export function useChartActions(graph: ChartGraph): ChartActions {
  const { push } = useAppNavigation();
  const showOverlay = useOverlay();
  const playHaptic = useHaptics();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedCharacter = graph.characters.find(({ id }) => id === selectedId);

  function selectCharacter(characterId: string): void {
    playHaptic(selectedCharacter ? 'drop' : 'pickUp');
    setSelectedId(selectedCharacter ? null : characterId);
    if (selectedCharacter && selectedCharacter.id !== characterId) {
      showOverlay(
        <RelationshipSheet
          sourceCharacterId={selectedCharacter.id}
          targetCharacterId={characterId}
        />,
      );
    }
  }

  function pressCharacter(characterId: string): void {
    if (selectedCharacter) {
      selectCharacter(characterId);
    } else {
      push('EntryDetail', { entryId: characterId });
    }
  }

  return {
    selectedCharacter,
    clearSelection: () => setSelectedId(null),
    selectCharacter,
    pressCharacter,
    editRelationship: (relationship) =>
      showOverlay(<RelationshipSheet relationship={relationship} />),
  };
}
