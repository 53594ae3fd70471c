import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function EntryDetailScreen(): ReactElement {
  return <Screen title="Entry" />;
}
