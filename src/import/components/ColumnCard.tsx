import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { Touchable } from '../../shared/components/Touchable';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { useTheme } from '../../shared/theme/useTheme';
import type { ColumnTarget, RowType } from '../mapping/columnTargets';
import { getTargetLabel } from '../mapping/getTargetLabel';
import type { Column } from '../mapping/mapping';
import { abbreviateText, summarizeCells } from '../planning/rowReport';
import { getTargetAccent, TARGET_ICONS } from '../utils/importAppearance';
import { ColumnTargetSheet } from './ColumnTargetSheet';
import { Pill } from './Pill';

interface ColumnCardProps {
  column: Column;
  rowType: RowType;
  onChange: (target: ColumnTarget) => void;
}

export function ColumnCard({ column, rowType, onChange }: ColumnCardProps): ReactElement {
  const { tw } = useTheme();
  const showOverlay = useOverlay();
  const label = abbreviateText(column.label);
  const targetLabel = getTargetLabel(rowType, column.target);
  const samplesText = summarizeCells(column.samples) || 'No values';
  return (
    <Touchable
      aria-label={`${label}: ${targetLabel}. ${samplesText}`}
      onPress={() =>
        showOverlay(<ColumnTargetSheet column={column} rowType={rowType} onSelect={onChange} />)
      }
      style={tw`surface gap-1 rounded-card px-3.5 py-2.5`}
    >
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1`}>
        <Text style={tw`type-name max-w-full`}>{label}</Text>
        <Pill
          label={targetLabel}
          icon={TARGET_ICONS[column.target]}
          trailingIcon={ChevronDown}
          accent={getTargetAccent(rowType, column.target)}
        />
      </View>
      <Text numberOfLines={1} style={tw`type-secondary`}>
        {samplesText}
      </Text>
    </Touchable>
  );
}
