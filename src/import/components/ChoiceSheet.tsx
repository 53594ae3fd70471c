import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Button } from '../../shared/components/Button';
import { CardList } from '../../shared/components/CardList';
import { CheckMark } from '../../shared/components/CheckMark';
import { Touchable } from '../../shared/components/Touchable';
import { Sheet } from '../../shared/overlay/Sheet';
import { useCurrentOverlay } from '../../shared/overlay/useOverlay';
import { useTheme } from '../../shared/theme/useTheme';

interface ChoiceSheetProps<Value> {
  title: string;
  choices: readonly { value: Value; label: string; description?: string; leading?: ReactNode }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A sheet of radio rows that closes when one is chosen. */
export function ChoiceSheet<Value>({
  title,
  choices,
  selectedValue,
  onSelect,
}: ChoiceSheetProps<Value>): ReactElement {
  const { tw } = useTheme();
  const { close } = useCurrentOverlay();
  return (
    <Sheet title={title} actions={<Button label="Cancel" onPress={close} />}>
      <View role="radiogroup" aria-label={title}>
        <CardList>
          {choices.map(({ value, label, description, leading }) => (
            <Touchable
              key={label}
              role="radio"
              aria-checked={value === selectedValue}
              onPress={() => {
                close();
                onSelect(value);
              }}
              style={tw`min-h-12 flex-row items-center gap-3 px-3.5 py-2`}
            >
              {leading}
              <View style={tw`flex-1`}>
                <Text style={tw`type-name`}>{label}</Text>
                {Boolean(description) && <Text style={tw`type-caption`}>{description}</Text>}
              </View>
              <CheckMark isChecked={value === selectedValue} />
            </Touchable>
          ))}
        </CardList>
      </View>
    </Sheet>
  );
}
