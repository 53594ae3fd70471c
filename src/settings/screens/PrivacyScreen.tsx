import type { ReactElement } from 'react';

import { Screen } from '../../shared/layout/Screen';

export function PrivacyScreen(): ReactElement {
  return <Screen title="Privacy" />;
}
