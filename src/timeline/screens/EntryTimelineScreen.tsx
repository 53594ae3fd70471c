import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function EntryTimelineScreen(): ReactElement {
  return <Screen title="Timeline" />;
}
