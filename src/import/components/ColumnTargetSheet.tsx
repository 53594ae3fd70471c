import type { ReactElement } from 'react';

import { IconBadge } from '../../shared/components/IconBadge';
import { listTargets, type ColumnTarget, type RowType } from '../mapping/columnTargets';
import { getTargetLabel } from '../mapping/getTargetLabel';
import type { Column } from '../mapping/mapping';
import { quoteText } from '../planning/rowReport';
import { getTargetAccent, TARGET_ICONS } from '../utils/importAppearance';
import { ChoiceSheet } from './ChoiceSheet';

const CONNECTION_DESCRIPTION = 'Found by name, or created';

const TARGET_DESCRIPTIONS: Partial<Record<ColumnTarget, string>> = {
  surname: 'Added after the name',
  aliases: 'Separated by commas',
  tags: 'Separated by commas',
  alive: 'Yes or no',
  character: CONNECTION_DESCRIPTION,
  organisation: CONNECTION_DESCRIPTION,
  item: CONNECTION_DESCRIPTION,
  event: CONNECTION_DESCRIPTION,
  location: CONNECTION_DESCRIPTION,
  sourceName: 'Where the arrow starts',
  targetName: 'Where the arrow points',
  label: 'Such as “rivals” or “mother of”',
  customField: 'Kept as text under this heading',
};

interface ColumnTargetSheetProps {
  column: Column;
  rowType: RowType;
  onSelect: (target: ColumnTarget) => void;
}

export function ColumnTargetSheet({
  column,
  rowType,
  onSelect,
}: ColumnTargetSheetProps): ReactElement {
  const choices = listTargets(rowType).map((target) => ({
    value: target,
    label: getTargetLabel(rowType, target),
    description: TARGET_DESCRIPTIONS[target],
    leading: (
      <IconBadge icon={TARGET_ICONS[target]} tone={getTargetAccent(rowType, target)} size={32} />
    ),
  }));
  return (
    <ChoiceSheet
      title={`Import ${quoteText(column.label)} as`}
      choices={choices}
      selectedValue={column.target}
      onSelect={onSelect}
    />
  );
}
