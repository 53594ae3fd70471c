import { useState, type ReactElement } from 'react';

import { isNameMatch } from '../../../domain/search/searchEntries';
import { Button } from '../../../shared/components/Button';
import { CardList } from '../../../shared/components/CardList';
import { NoMatches } from '../../../shared/entries/NoMatches';
import { SearchField } from '../../../shared/forms/SearchField';
import { PageBlock } from '../../../shared/layout/PageBlock';
import { VirtualList } from '../../../shared/layout/VirtualList';
import { Sheet } from '../../../shared/overlay/Sheet';
import { useCurrentOverlay } from '../../../shared/overlay/useOverlay';
import type { SectionProps } from '../form/formSchema';
import { sortByTargetName } from './connectionChanges';
import { getConnectionKind } from './connectionKinds';
import { ConnectionRow } from './ConnectionRow';
import { useConnections } from './useConnections';

/** All connections of the edited entry, in a searchable virtualised list. */
export function ConnectionListSheet({ form, subject }: SectionProps): ReactElement {
  const { close } = useCurrentOverlay();
  const [query, setQuery] = useState('');
  const connections = sortByTargetName(useConnections({ form, subject }));
  const matches =
    query.trim() === ''
      ? connections
      : connections.filter(({ target }) => isNameMatch(target, query));
  return (
    <Sheet
      title={getConnectionKind(subject.type).title}
      isFullHeight
      actions={<Button label="Done" variant="primary" onPress={close} />}
    >
      <PageBlock>
        <SearchField placeholder="Search by name" value={query} onChangeText={setQuery} />
      </PageBlock>
      <VirtualList
        data={matches}
        scrollResetKey={query}
        keyExtractor={({ connection }) => connection.id}
        renderItem={({ item: row }) => (
          <CardList>
            <ConnectionRow form={form} subject={subject} {...row} />
          </CardList>
        )}
        ListEmptyComponent={<NoMatches />}
      />
    </Sheet>
  );
}
