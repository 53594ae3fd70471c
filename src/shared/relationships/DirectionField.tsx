import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Text, View } from 'react-native';

import { findEntryOfType } from '../../domain/queries/entryQueries';
import { shortenNames } from '../../domain/shortenNames';
import { SegmentedControl } from '../components/SegmentedControl';
import { useWorld } from '../state/useWorld';
import { useTheme } from '../theme/useTheme';
import type { RelationshipFormProps } from './relationshipForm';

export function DirectionField({ control }: RelationshipFormProps): ReactElement {
  const { tw } = useTheme();
  const world = useWorld();
  const { field } = useController({ control, name: 'direction' });
  const [firstId, secondId] = useWatch({
    control,
    name: ['firstCharacterId', 'secondCharacterId'],
  });
  const [firstName, secondName] = shortenNames(
    findEntryOfType(world, 'character', firstId)?.name ?? 'first',
    findEntryOfType(world, 'character', secondId)?.name ?? 'second',
  );
  return (
    <View style={tw`gap-1.5`}>
      <Text aria-hidden style={tw`type-label`}>
        Direction
      </Text>
      <SegmentedControl
        label="Direction"
        options={[
          { value: 'both', label: 'Both ways' },
          { value: 'fromFirst', label: `From ${firstName}` },
          { value: 'fromSecond', label: `From ${secondName}` },
        ]}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}
