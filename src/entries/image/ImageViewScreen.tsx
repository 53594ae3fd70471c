import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function ImageViewScreen(): ReactElement {
  return <Screen title="Image" />;
}
