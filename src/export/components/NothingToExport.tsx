import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Button } from '../../shared/components/Button';
import { CardFan } from '../../shared/components/CardFan';
import { EmptyState } from '../../shared/components/EmptyState';
import { ENTRY_ICONS } from '../../shared/entries/entryIcons';
import { ScreenScrollView } from '../../shared/layout/ScreenScrollView';
import { useAppNavigation } from '../../shared/state/appContext';

export function NothingToExport({ icon }: { icon: LucideIcon }): ReactElement {
  const { push } = useAppNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={
          <CardFan
            left={{ icon: ENTRY_ICONS.character, accent: 'character' }}
            center={{ icon, accent: 'item' }}
            right={{ icon: ENTRY_ICONS.location, accent: 'location' }}
          />
        }
        title="Nothing to export yet"
        message="Add a character, a place or a map, then come back to take your world with you."
      >
        <Button
          label="Add a character"
          variant="primary"
          onPress={() => push('EntryEditor', { type: 'character' })}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
