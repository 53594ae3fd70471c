import { useState, type ReactElement, type ReactNode } from 'react';

import { useWorldStore } from './appContext';
import { WorldContext } from './useWorld';

interface WorldProviderProps {
  /** While false, `children` keep the last world, so a save does not re-render hidden screens. */
  isActive: boolean;
  children: ReactNode;
}

export function WorldProvider({ isActive, children }: WorldProviderProps): ReactElement {
  const committedWorld = useWorldStore((state) => state.world);
  const [world, setWorld] = useState(committedWorld);
  if (isActive && world !== committedWorld) {
    setWorld(committedWorld);
  }
  return <WorldContext value={world}>{children}</WorldContext>;
}
