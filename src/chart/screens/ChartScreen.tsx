import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function ChartScreen(): ReactElement {
  return <Screen title="Relationships" />;
}
