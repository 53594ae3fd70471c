import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function ReleaseNotesScreen(): ReactElement {
  return <Screen title="What’s new" />;
}
