import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';

import { Button } from '../../shared/components/Button';
import { CardFan } from '../../shared/components/CardFan';
import { EmptyState } from '../../shared/components/EmptyState';
import { ScreenScrollView } from '../../shared/layout/ScreenScrollView';
import { useAppNavigation } from '../../shared/state/appContext';
import { useWorld } from '../../shared/state/useWorld';

const CHARACTER_CARD = { icon: UserRound, accent: 'character' } as const;

export function EmptyChart(): ReactElement {
  const { characters } = useWorld();
  const { push } = useAppNavigation();
  const nextStep = characters.length === 0 ? 'Add two characters' : 'Add one more character';
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={
          <CardFan
            left={CHARACTER_CARD}
            center={{ icon: Waypoints, accent: 'organisation' }}
            right={CHARACTER_CARD}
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
      </EmptyState>
    </ScreenScrollView>
  );
}
