import type { ReactElement, ReactNode } from 'react';

import { useLastActiveValue } from '../hooks/useLastActiveValue';
import { useWorldStore } from './appContext';
import { WorldContext } from './useWorld';

interface WorldProviderProps {
  /** While false, `children` keep the last world, so a save does not re-render hidden screens. */
  isActive: boolean;
  children: ReactNode;
}

export function WorldProvider({ isActive, children }: WorldProviderProps): ReactElement {
  const committedWorld = useWorldStore((state) => state.world);
  const world = useLastActiveValue(committedWorld, isActive);
  return <WorldContext value={world}>{children}</WorldContext>;
}
