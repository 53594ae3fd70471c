import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function SpreadsheetImportScreen(): ReactElement {
  return <Screen title="Import" />;
}
