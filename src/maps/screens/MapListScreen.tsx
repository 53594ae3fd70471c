import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function MapListScreen(): ReactElement {
  return <Screen title="Maps" />;
}
