import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Button } from '../../shared/components/Button';
import { CardFan } from '../../shared/components/CardFan';
import { EmptyPage } from '../../shared/layout/EmptyPage';
import { useAppNavigation } from '../../shared/state/appContext';

export function NothingToExport({ icon }: { icon: LucideIcon }): ReactElement {
  const { push } = useAppNavigation();
  return (
    <EmptyPage
      illustration={<CardFan left="character" center={{ icon, accent: 'item' }} right="location" />}
      title="Nothing to export yet"
      message="Add a character, a place or a map, then come back to take your world with you."
    >
      <Button
        label="Add a character"
        variant="primary"
        onPress={() => push('EntryEditor', { type: 'character' })}
      />
    </EmptyPage>
  );
}
