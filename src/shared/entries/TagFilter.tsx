import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';

import type { Entry } from '../../domain/schemas/entrySchemas';
import { Chip } from '../components/Chip';
import { useOverlay } from '../overlay/useOverlay';
import { TagFilterSheet, type TagFilterProps } from './TagFilterSheet';

function hasTags(entry: Entry): boolean {
  return entry.tags.length > 0;
}

/** The chip that opens `TagFilterSheet`. Renders nothing if there is no tag to choose or clear. */
export function TagFilter(props: TagFilterProps): ReactElement | null {
  const showOverlay = useOverlay();
  const selectedCount = props.selectedTags.length;
  if (selectedCount === 0 && !props.entries.some(hasTags)) {
    return null;
  }
  return (
    <Chip
      label={selectedCount === 0 ? 'Tags' : `Tags · ${selectedCount}`}
      icon={Tag}
      isSelected={selectedCount > 0}
      onPress={() => showOverlay(<TagFilterSheet {...props} />)}
    />
  );
}
