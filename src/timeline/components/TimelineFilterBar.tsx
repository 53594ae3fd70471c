import type { ReactElement } from 'react';

import { ENTRY_TYPE_DEFINITIONS } from '../../domain/entryTypes';
import { listTimelineEntries, type TimelineType } from '../../domain/timeline/markers';
import { Chip } from '../../shared/components/Chip';
import { ChipBar } from '../../shared/components/ChipBar';
import { ENTRY_ICONS } from '../../shared/entries/entryIcons';
import { TagFilter } from '../../shared/entries/TagFilter';
import { useWorld } from '../../shared/state/useWorld';
import type { TimelineFilter } from '../utils/timelineFilter';

const CHIP_TYPES: readonly TimelineType[] = ['event', 'character', 'organisation', 'item'];

interface TimelineFilterBarProps {
  filter: TimelineFilter;
  onChange: (filter: TimelineFilter) => void;
}

export function TimelineFilterBar({ filter, onChange }: TimelineFilterBarProps): ReactElement {
  const world = useWorld();
  return (
    <ChipBar>
      <Chip
        label="All"
        accessibleName="All types"
        isSelected={filter.type === null}
        onPress={() => onChange({ ...filter, type: null })}
      />
      {CHIP_TYPES.map((type) => (
        <Chip
          key={type}
          label={ENTRY_TYPE_DEFINITIONS[type].pluralLabel}
          accessibleName={`${ENTRY_TYPE_DEFINITIONS[type].pluralLabel} only`}
          icon={ENTRY_ICONS[type]}
          accent={type}
          isSelected={filter.type === type}
          onPress={() => onChange({ ...filter, type: filter.type === type ? null : type })}
        />
      ))}
      <TagFilter
        entries={listTimelineEntries(world)}
        selectedTags={filter.tags}
        onChange={(tags) => onChange({ ...filter, tags })}
      />
    </ChipBar>
  );
}
