import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';

import { listWorldTags, searchTags } from '../../domain/tags/tagQueries';
import { formatCount } from '../../domain/text';
import { CardFan } from '../../shared/components/CardFan';
import { NoMatches } from '../../shared/entries/NoMatches';
import { SearchField } from '../../shared/forms/SearchField';
import { EmptyPage } from '../../shared/layout/EmptyPage';
import { PageBlock } from '../../shared/layout/PageBlock';
import { Screen } from '../../shared/layout/Screen';
import { VirtualList } from '../../shared/layout/VirtualList';
import { useWorld } from '../../shared/state/useWorld';
import { TagRow } from './TagRow';

export function TagsScreen(): ReactElement {
  const tags = listWorldTags(useWorld());
  const [query, setQuery] = useState('');

  if (tags.length === 0) {
    return (
      <Screen title="Tags">
        <EmptyPage
          illustration={
            <CardFan
              left={{ icon: Tag, accent: 'location' }}
              center={{ icon: Tag, accent: 'item' }}
              right={{ icon: Tag, accent: 'character' }}
            />
          }
          title="No tags yet"
          message="Add tags while you edit an entry, then filter the lists, the timeline and the chart by them."
        />
      </Screen>
    );
  }
  return (
    <Screen title="Tags">
      <PageBlock>
        <SearchField
          placeholder={`Search ${formatCount(tags.length, 'tag')}`}
          autoCapitalize="none"
          value={query}
          onChangeText={setQuery}
        />
      </PageBlock>
      <VirtualList
        data={searchTags(tags, query)}
        scrollResetKey={query}
        keyExtractor={(tag) => tag.name}
        renderItem={({ item: tag }) => <TagRow tag={tag} />}
        ListEmptyComponent={<NoMatches />}
      />
    </Screen>
  );
}
