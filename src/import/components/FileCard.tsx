import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import PanelTop from 'lucide-react-native/icons/panel-top';
import type { ReactElement } from 'react';

import { formatCount, joinDetails } from '../../domain/text';
import { MenuList } from '../../shared/components/MenuList';
import { useOverlay } from '../../shared/overlay/useOverlay';
import { listHeaderCandidates } from '../mapping/detectHeaderRow';
import { listDataRows, type Mapping } from '../mapping/mapping';
import { summarizeCells } from '../planning/rowReport';
import type { SpreadsheetRow } from '../reading/parseSpreadsheet';
import { ChoiceSheet } from './ChoiceSheet';

const NO_HEADER_CHOICE = { value: null, label: 'No header', description: 'Every row is imported' };

interface FileCardProps {
  fileName: string;
  mapping: Mapping;
  onChooseFile: () => void;
  onHeaderRowChange: (headerRow: SpreadsheetRow | null) => void;
}

export function FileCard({
  fileName,
  mapping,
  onChooseFile,
  onHeaderRowChange,
}: FileCardProps): ReactElement {
  const showOverlay = useOverlay();
  const { spreadsheet, headerRow, columns } = mapping;

  function showHeaderSheet(): void {
    const rowChoices = listHeaderCandidates(spreadsheet).map((row) => ({
      value: row,
      label: `Row ${row.rowNumber}`,
      description: summarizeCells(row.cells),
    }));
    showOverlay(
      <ChoiceSheet
        title="Which row names the columns?"
        choices={[NO_HEADER_CHOICE, ...rowChoices]}
        selectedValue={headerRow}
        onSelect={onHeaderRowChange}
      />,
    );
  }

  return (
    <MenuList
      items={[
        {
          label: fileName,
          description: joinDetails([
            formatCount(listDataRows(mapping).length, 'row'),
            formatCount(columns.length, 'column'),
            'Change\u00A0file',
          ]),
          icon: FileSpreadsheet,
          tone: 'primary',
          onPress: onChooseFile,
        },
        {
          label: 'Header row',
          description: headerRow ? `Row ${headerRow.rowNumber} names the columns` : 'None',
          icon: PanelTop,
          onPress: showHeaderSheet,
        },
      ]}
    />
  );
}
