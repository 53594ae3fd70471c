import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { listUnresolvedLabels } from '../../../domain/mentions/mentionBindings';
import type { Entry } from '../../../domain/schemas/entrySchemas';
import { Chip } from '../../../shared/components/Chip';
import { ChipGroup } from '../../../shared/components/ChipGroup';
import { useOverlay } from '../../../shared/overlay/useOverlay';
import { useWorld } from '../../../shared/state/useWorld';
import { UnresolvedMentionSheet } from './UnresolvedMentionSheet';

const MAX_CHIP_COUNT = 6;

/** Offers to create or link the first few mentions of `source` that have no target. */
export function UnresolvedMentionChips({ source }: { source: Entry }): ReactElement | null {
  const labels = listUnresolvedLabels(useWorld(), source);
  const showOverlay = useOverlay();
  if (labels.length === 0) {
    return null;
  }
  return (
    <ChipGroup>
      {labels.slice(0, MAX_CHIP_COUNT).map((label) => (
        <Chip
          key={label}
          label={label}
          accessibleName={`Create or link ${label}`}
          icon={Plus}
          isDashed
          onPress={() => showOverlay(<UnresolvedMentionSheet source={source} label={label} />)}
        />
      ))}
    </ChipGroup>
  );
}
