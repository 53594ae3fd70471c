import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function TrashScreen(): ReactElement {
  return <Screen title="Recently deleted" />;
}
