import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '../components/Card';
import { FieldMessage } from '../forms/FieldMessage';
import { useTheme } from '../theme/useTheme';
import { CharacterSlot } from './CharacterSlot';
import { EdgePreview } from './EdgePreview';
import type { RelationshipFormProps } from './relationshipForm';

export function CharacterPairField({ control }: RelationshipFormProps): ReactElement {
  const { tw } = useTheme();
  const first = useController({ control, name: 'firstCharacterId' });
  const second = useController({ control, name: 'secondCharacterId' });
  const error = first.fieldState.error ?? second.fieldState.error;
  return (
    <View style={tw`gap-1.5`}>
      <Card style={tw.style('flex-row gap-0 px-2', error && 'border-danger')}>
        <CharacterSlot
          title="First character"
          characterId={first.field.value}
          otherCharacterId={second.field.value}
          onChange={first.field.onChange}
        />
        <EdgePreview control={control} />
        <CharacterSlot
          title="Second character"
          characterId={second.field.value}
          otherCharacterId={first.field.value}
          onChange={second.field.onChange}
        />
      </Card>
      <FieldMessage message={error?.message} />
    </View>
  );
}
