import type { ReactElement } from 'react';

import { listEntries } from '../../domain/queries/entryQueries';
import { CardList } from '../../shared/components/CardList';
import { ListRow } from '../../shared/components/ListRow';
import { SwitchRow } from '../../shared/components/SwitchRow';
import { TagFilterSheet } from '../../shared/entries/TagFilterSheet';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useWorld } from '../../shared/state/useWorld';
import type { BookOptions } from '../book/bookPlan';

interface BookOptionsCardProps {
  options: BookOptions;
  onChange: (options: BookOptions) => void;
}

export function BookOptionsCard({ options, onChange }: BookOptionsCardProps): ReactElement {
  const entries = listEntries(useWorld());
  const showOverlay = useOverlay();

  function showTagSheet(): void {
    showOverlay(
      <TagFilterSheet
        entries={entries}
        selectedTags={options.tags}
        onChange={(tags) => onChange({ ...options, tags })}
      />,
    );
  }

  return (
    <CardList>
      <SwitchRow
        label="Include notes"
        description="Switch off to keep the notes on entries and pins to yourself."
        value={options.includesNotes}
        onChange={(includesNotes) => onChange({ ...options, includesNotes })}
      />
      <SwitchRow
        label="Include entry pictures"
        value={options.includesEntryImages}
        onChange={(includesEntryImages) => onChange({ ...options, includesEntryImages })}
      />
      {entries.some(({ tags }) => tags.length > 0) && (
        <ListRow
          title="Choose entries by tag"
          subtitle={
            options.tags.length === 0
              ? 'Every entry is included'
              : `Only those tagged ${options.tags.join(' or ')}`
          }
          onPress={showTagSheet}
        />
      )}
    </CardList>
  );
}
