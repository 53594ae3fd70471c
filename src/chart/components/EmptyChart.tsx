import Plus from 'lucide-react-native/icons/plus';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';

import { Button } from '../../shared/components/Button';
import { CardFan } from '../../shared/components/CardFan';
import { EmptyPage } from '../../shared/layout/EmptyPage';
import { useAppNavigation } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';

export function EmptyChart(): ReactElement {
  const { characters } = useWorld();
  const { push } = useAppNavigation();
  const nextStep = characters.length === 0 ? 'Add two characters' : 'Add one more character';
  return (
    <EmptyPage
      illustration={
        <CardFan
          left="character"
          center={{ icon: Waypoints, accent: 'organisation' }}
          right="character"
        />
      }
      title="It takes two characters"
      message={`${nextStep}, then chart who loves, owes or betrays whom.`}
    >
      <Button
        label="Add character"
        icon={Plus}
        variant="primary"
        onPress={() => push('EntryEditor', { type: 'character' })}
      />
    </EmptyPage>
  );
}
