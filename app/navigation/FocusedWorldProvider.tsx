import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { WorldProvider } from '../../src/shared/state/WorldProvider';

/** Gives a screen the open world, and defers changes while the screen is hidden. */
export function FocusedWorldProvider({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  return <WorldProvider isActive={isFocused}>{children}</WorldProvider>;
}
