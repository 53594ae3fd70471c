import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function TimelineScreen(): ReactElement {
  return <Screen title="Timeline" />;
}
