import { Fragment, type ReactElement, type ReactNode } from 'react';

import { VirtualList } from '../layout/VirtualList';
import { Sheet } from './Sheet';

const MAX_COMPACT_ROW_COUNT = 8;

interface ListSheetProps<Row> {
  title: string;
  rows: readonly Row[];
  getRowKey: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  actions: ReactNode;
}

/** A sheet that fits a short list, and fills the screen with a virtualised list otherwise. */
export function ListSheet<Row>({
  title,
  rows,
  getRowKey,
  renderRow,
  actions,
}: ListSheetProps<Row>): ReactElement {
  const isCompact = rows.length <= MAX_COMPACT_ROW_COUNT;
  return (
    <Sheet title={title} isFullHeight={!isCompact} actions={actions}>
      {isCompact ? (
        rows.map((row) => <Fragment key={getRowKey(row)}>{renderRow(row)}</Fragment>)
      ) : (
        <VirtualList
          data={rows}
          keyExtractor={getRowKey}
          renderItem={({ item }) => renderRow(item)}
        />
      )}
    </Sheet>
  );
}
