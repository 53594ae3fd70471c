import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';

import { getCategoryLabel } from '../../domain/entryTypes';
import { formatRelativeTime } from '../../domain/relativeTime';
import { CardList } from '../../shared/components/CardList';
import { IconBadge } from '../../shared/components/IconBadge';
import { ListRow } from '../../shared/components/ListRow';
import { Section } from '../../shared/components/Section';
import { EntryThumbnail } from '../../shared/entries/EntryThumbnail';
import { useCurrentTime } from '../../shared/hooks/useCurrentTime';
import { useAppNavigation } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';
import { listRecentlyEdited } from '../utils/listRecentlyEdited';

const RECENT_ENTRY_COUNT = 8;

export function RecentEntries(): ReactElement {
  const entries = listRecentlyEdited(useWorld(), RECENT_ENTRY_COUNT);
  const navigation = useAppNavigation();
  const now = useCurrentTime();

  if (entries.length === 0) {
    return (
      <Section icon={Sparkles} title="Start here">
        <CardList>
          <ListRow
            title="Add your first character"
            subtitle="A name is enough to begin"
            leading={<IconBadge icon={Plus} tone="character" />}
            onPress={() => navigation.push('EntryEditor', { type: 'character' })}
          />
          <ListRow
            title="Import a spreadsheet"
            subtitle="Bring in a cast you already have"
            leading={<IconBadge icon={Table} tone="primary" />}
            onPress={() => navigation.push('SpreadsheetImport', {})}
          />
        </CardList>
      </Section>
    );
  }
  return (
    <Section icon={PencilLine} title="Recently edited">
      <CardList>
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            title={entry.name}
            subtitle={`${getCategoryLabel(entry)} · ${formatRelativeTime(entry.updatedAt, now)}`}
            leading={<EntryThumbnail entry={entry} />}
            onPress={() => navigation.push('EntryDetail', { entryId: entry.id })}
          />
        ))}
      </CardList>
    </Section>
  );
}
