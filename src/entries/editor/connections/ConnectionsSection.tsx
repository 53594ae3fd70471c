import type { ReactElement } from 'react';

import type { Entry } from '../../../domain/schemas/entrySchemas';
import { formatNumber } from '../../../domain/text';
import { CardList } from '../../../shared/components/CardList';
import { ListRow } from '../../../shared/components/ListRow';
import { Section } from '../../../shared/components/Section';
import { EntryPickerSheet } from '../../../shared/entries/EntryPickerSheet';
import { useOverlay } from '../../../shared/overlay/useOverlay';
import { useServices } from '../../../shared/state/appContext';
import { MARK_DIRTY, type SectionProps } from '../form/formSchema';
import { createConnection, putConnections, sortByTargetName } from './connectionChanges';
import { getConnectionKind } from './connectionKinds';
import { ConnectionListSheet } from './ConnectionListSheet';
import { ConnectionRow } from './ConnectionRow';
import { useConnections } from './useConnections';

const MAX_INLINE_ROW_COUNT = 6;

/** The members, organisations or links of an entry. */
export function ConnectionsSection({ form, subject }: SectionProps): ReactElement {
  const { createId } = useServices();
  const showOverlay = useOverlay();
  const { icon, title, addLabel, pickerTitle, targetTypes } = getConnectionKind(subject.type);
  const connections = useConnections({ form, subject });

  function addTargets(targets: readonly Entry[]): void {
    const added = targets.map((target) => createConnection(createId(), target.id));
    form.setValue('connections', putConnections(form.getValues('connections'), added), MARK_DIRTY);
  }

  function showPicker(): void {
    showOverlay(
      <EntryPickerSheet
        title={pickerTitle}
        types={targetTypes}
        excludedIds={connections.map(({ target }) => target.id)}
        isMultiple
        onSelect={addTargets}
      />,
    );
  }

  return (
    <Section icon={icon} title={title} action={{ label: addLabel, onPress: showPicker }}>
      {connections.length > 0 && (
        <CardList>
          {sortByTargetName(connections.slice(0, MAX_INLINE_ROW_COUNT)).map((row) => (
            <ConnectionRow key={row.connection.id} form={form} subject={subject} {...row} />
          ))}
          {connections.length > MAX_INLINE_ROW_COUNT && (
            <ListRow
              title={`Show all ${formatNumber(connections.length)}`}
              onPress={() => showOverlay(<ConnectionListSheet form={form} subject={subject} />)}
            />
          )}
        </CardList>
      )}
    </Section>
  );
}
