import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { ENTRY_TYPE_DEFINITIONS } from '../../domain/entryTypes';
import { Touchable } from '../../shared/components/Touchable';
import { ColumnGrid } from '../../shared/layout/ColumnGrid';
import { useTileColumnCount } from '../../shared/layout/useTileColumnCount';
import { useTheme } from '../../shared/theme/useTheme';
import { ROW_TYPES, type RowType } from '../mapping/columnTargets';
import { getRowTypeAccent, ROW_TYPE_ICONS } from '../utils/importAppearance';

interface RowTypePickerProps {
  value: RowType;
  onChange: (rowType: RowType) => void;
}

function getRowTypeLabel(rowType: RowType): string {
  return rowType === 'relationship' ? 'Relationships' : ENTRY_TYPE_DEFINITIONS[rowType].pluralLabel;
}

export function RowTypePicker({ value, onChange }: RowTypePickerProps): ReactElement {
  const { tw, accents } = useTheme();
  const columnCount = useTileColumnCount();
  return (
    <View role="radiogroup" aria-label="What the rows are">
      <ColumnGrid columnCount={columnCount} canCellsGrow>
        {ROW_TYPES.map((rowType) => {
          const isSelected = rowType === value;
          const accent = getRowTypeAccent(rowType);
          const Icon = isSelected ? CircleCheck : ROW_TYPE_ICONS[rowType];
          return (
            <Touchable
              key={rowType}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(rowType)}
              style={tw.style(
                'surface min-h-11 flex-row items-center gap-2 rounded-control py-1.5 pl-2.5 pr-1',
                isSelected && `border-${accent}-accent bg-${accent}-fill`,
              )}
            >
              <Icon size={19} color={accents[accent].text} />
              <Text style={tw.style('type-label shrink', isSelected && `text-${accent}-title`)}>
                {getRowTypeLabel(rowType)}
              </Text>
            </Touchable>
          );
        })}
      </ColumnGrid>
    </View>
  );
}
