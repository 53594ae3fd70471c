import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function EntryListScreen(): ReactElement {
  return <Screen title="Entries" />;
}
