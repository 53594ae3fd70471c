import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function FieldTemplatesScreen(): ReactElement {
  return <Screen title="Field templates" />;
}
