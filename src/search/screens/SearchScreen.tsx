import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function SearchScreen(): ReactElement {
  return <Screen title="Search" />;
}
