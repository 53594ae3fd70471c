import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function MapViewScreen(): ReactElement {
  return <Screen title="Map" />;
}
