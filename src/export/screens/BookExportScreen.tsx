import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function BookExportScreen(): ReactElement {
  return <Screen title="World book" />;
}
