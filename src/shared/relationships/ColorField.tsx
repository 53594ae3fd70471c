import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Text, View } from 'react-native';

import { getRelationshipColorName, RELATIONSHIP_COLORS } from '../../domain/relationshipColors';
import { Touchable } from '../components/Touchable';
import { useIsWideScreen } from '../layout/useIsWideScreen';
import { useTheme } from '../theme/useTheme';
import type { RelationshipFormProps } from './relationshipForm';

const COLORS = Object.values(RELATIONSHIP_COLORS);
const WIDE_ROWS = [COLORS];
const NARROW_ROWS = [COLORS.slice(0, COLORS.length / 2), COLORS.slice(COLORS.length / 2)];

export function ColorField({ control }: RelationshipFormProps): ReactElement {
  const { tw, colors } = useTheme();
  const rows = useIsWideScreen() ? WIDE_ROWS : NARROW_ROWS;
  const { value: selectedColor, onChange } = useController({ control, name: 'color' }).field;
  return (
    <View style={tw`gap-1`}>
      <Text aria-hidden style={tw`type-label`}>
        Colour
        <Text style={tw`text-secondary`}>{` · ${getRelationshipColorName(selectedColor)}`}</Text>
      </Text>
      <View role="radiogroup" aria-label="Colour" style={tw`-mx-1 gap-0.5`}>
        {rows.map((row) => (
          <View key={row[0]} style={tw`flex-row justify-between`}>
            {row.map((color) => (
              <Touchable
                key={color}
                role="radio"
                aria-label={getRelationshipColorName(color)}
                aria-checked={color === selectedColor}
                onPress={() => onChange(color)}
                style={[
                  tw`size-[49px] rounded-full border-2 p-0.5`,
                  { borderColor: color === selectedColor ? color : colors.background },
                ]}
              >
                <View
                  style={[
                    tw`flex-1 items-center justify-center rounded-full`,
                    { backgroundColor: color },
                  ]}
                >
                  {color === selectedColor && (
                    <Check size={22} strokeWidth={3} color={colors.onImage} />
                  )}
                </View>
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
