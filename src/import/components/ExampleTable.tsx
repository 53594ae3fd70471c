import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { EntryType } from '../../domain/schemas/entrySchemas';
import { AccentCard } from '../../shared/components/AccentCard';
import { useTheme } from '../../shared/theme/useTheme';

const COLUMN_WEIGHTS = [4, 3, 4];

const EXAMPLE_ROWS: Record<EntryType, string[][]> = {
  character: [
    ['Name', 'Born', 'Faction'],
    ['Ada Quill', '120', 'Tide Guild'],
    ['Tobin Ash', '118', 'The Watch'],
    ['Isolde', '131', 'Tide Guild'],
  ],
  organisation: [
    ['Name', 'Start', 'Members'],
    ['Tide Guild', '64', 'Ada, Isolde'],
    ['The Watch', '102', 'Tobin'],
    ['Old Court', '12', 'Rook'],
  ],
  item: [
    ['Name', 'Year', 'Owner'],
    ['Salt Blade', '88', 'Tobin Ash'],
    ['Moon Key', '140', 'Isolde'],
    ['Star Chart', '152', 'Ada Quill'],
  ],
  event: [
    ['Name', 'Year', 'Location'],
    ['The Flood', '97', 'Low Quay'],
    ['The Siege', '150', 'High Keep'],
    ['The Truce', '153', 'High Keep'],
  ],
  location: [
    ['Name', 'Type', 'Inside'],
    ['The Vale', 'Region', 'Westmark'],
    ['High Keep', 'Castle', 'The Vale'],
    ['Low Quay', 'Port', 'The Vale'],
  ],
};

/** The illustration of the first step: a small spreadsheet that would import well. */
export function ExampleTable({ type }: { type: EntryType }): ReactElement {
  const { tw } = useTheme();
  return (
    <AccentCard
      aria-hidden
      accent={type}
      style={[tw`w-full max-w-75`, { transform: [{ rotate: '-2deg' }] }]}
    >
      {EXAMPLE_ROWS[type].map((cells, rowIndex) => (
        <View
          key={rowIndex}
          style={tw.style('flex-row', rowIndex > 0 && `border-t border-${type}-border/50 bg-card`)}
        >
          {cells.map((text, columnIndex) => (
            <View
              key={columnIndex}
              style={[
                tw.style('py-2 pl-2.5', columnIndex > 0 && `border-l border-${type}-border/50`),
                { flex: COLUMN_WEIGHTS[columnIndex] },
              ]}
            >
              <Text
                allowFontScaling={false}
                numberOfLines={1}
                style={
                  rowIndex === 0
                    ? tw.style(`type-label text-${type}-title`)
                    : tw`type-secondary text-foreground`
                }
              >
                {text}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </AccentCard>
  );
}
