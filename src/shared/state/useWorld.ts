import { createContext } from 'react';

import type { World } from '../../domain/schemas/worldSchemas';
import { useRequiredContext } from '../hooks/useRequiredContext';

export const WorldContext = createContext<World | null>(null);

/** Returns the open world. Only for the screens and overlays inside a world. */
export function useWorld(): World {
  return useRequiredContext(WorldContext, 'WorldContext');
}
