import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function ErasScreen(): ReactElement {
  return <Screen title="Eras" />;
}
