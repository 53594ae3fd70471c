import type { ReactElement } from 'react';

import { WorldListScreen } from '../../src/worlds/screens/WorldListScreen';

/** Connects the world list to the features that add or recover a world. */
export function WorldListRoute(): ReactElement {
  return <WorldListScreen />;
}
