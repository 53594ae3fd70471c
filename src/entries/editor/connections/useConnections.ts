import { useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';

import { useWorld } from '../../../shared/state/useWorld';
import type { SectionProps } from '../form/formSchema';
import { listConnections, type ResolvedConnection } from './connectionChanges';

/** Returns the connections of the edited entry, including its unsaved changes. */
export function useConnections({ form, subject }: SectionProps): ResolvedConnection[] {
  const world = useWorld();
  // Each keystroke in the membership sheet is a change, and must not wait for a long list.
  const changes = useDeferredValue(useWatch({ control: form.control, name: 'connections' }));
  return listConnections(world, subject, changes);
}
