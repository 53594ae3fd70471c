import type { ReactElement } from 'react';

import { formatYear } from '../../domain/years';
import { CardList } from '../../shared/components/CardList';
import { ListRow } from '../../shared/components/ListRow';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useWorld } from '../../shared/state/useWorld';
import { WorldDetailsSheet, type WorldDetailsField } from './WorldDetailsSheet';

export function WorldDetailsCard(): ReactElement {
  const { name, yearLabel, currentYear } = useWorld();
  const showOverlay = useOverlay();

  function editField(field: WorldDetailsField): void {
    showOverlay(<WorldDetailsSheet focusedField={field} />);
  }

  return (
    <CardList>
      <ListRow title="World name" subtitle={name} onPress={() => editField('name')} />
      <ListRow
        title="Year label"
        subtitle={yearLabel || 'None'}
        onPress={() => editField('yearLabel')}
      />
      <ListRow
        title="Current year"
        subtitle={currentYear === null ? 'Not set' : formatYear(currentYear, yearLabel)}
        onPress={() => editField('currentYear')}
      />
    </CardList>
  );
}
