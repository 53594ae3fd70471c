import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function BackupScreen(): ReactElement {
  return <Screen title="Backup" />;
}
