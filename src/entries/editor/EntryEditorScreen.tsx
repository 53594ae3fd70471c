import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function EntryEditorScreen(): ReactElement {
  return <Screen title="Edit entry" />;
}
