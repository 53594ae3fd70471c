import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function RestorePointsScreen(): ReactElement {
  return <Screen title="Restore points" />;
}
