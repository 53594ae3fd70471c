import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function ContinuityScreen(): ReactElement {
  return <Screen title="Continuity check" />;
}
