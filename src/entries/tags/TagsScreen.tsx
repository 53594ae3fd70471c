import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function TagsScreen(): ReactElement {
  return <Screen title="Tags" />;
}
