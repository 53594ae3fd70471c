import Plus from 'lucide-react-native/icons/plus';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';

import type { RelationshipConnection } from '../../../domain/queries/entryConnections';
import type { Character } from '../../../domain/schemas/entrySchemas';
import { Button } from '../../../shared/components/Button';
import { CardList } from '../../../shared/components/CardList';
import { Section } from '../../../shared/components/Section';
import { useOverlay } from '../../../shared/overlay/useOverlay';
import { RelationshipSheet } from '../../../shared/relationships/RelationshipSheet';
import { RelationshipRow } from './RelationshipRow';
import { ShowAllButton } from './ShowAllButton';

const PREVIEW_COUNT = 8;
const ADD_LABEL = 'Add a relationship';

interface RelationshipsSectionProps {
  character: Character;
  connections: readonly RelationshipConnection[];
}

export function RelationshipsSection({
  character,
  connections,
}: RelationshipsSectionProps): ReactElement {
  const showOverlay = useOverlay();

  function addRelationship(): void {
    showOverlay(<RelationshipSheet sourceCharacterId={character.id} />);
  }

  if (connections.length === 0) {
    return (
      <Section icon={Waypoints} title="Relationships">
        <Button label={ADD_LABEL} icon={Plus} variant="dashed" onPress={addRelationship} />
      </Section>
    );
  }
  return (
    <Section
      icon={Waypoints}
      title="Relationships"
      action={{ label: 'Add', accessibleName: ADD_LABEL, onPress: addRelationship }}
    >
      <CardList>
        {connections.slice(0, PREVIEW_COUNT).map((connection) => (
          <RelationshipRow key={connection.key} connection={connection} />
        ))}
      </CardList>
      {connections.length > PREVIEW_COUNT && (
        <ShowAllButton entryId={character.id} section="relationship" count={connections.length} />
      )}
    </Section>
  );
}
