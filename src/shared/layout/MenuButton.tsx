import Menu from 'lucide-react-native/icons/menu';
import type { ReactElement } from 'react';

import { IconButton } from '../components/IconButton';
import { useAppNavigation } from '../state/appContext';

/** Opens the drawer from the header of a tab. */
export function MenuButton({ variant }: { variant?: 'onImage' }): ReactElement {
  const { openDrawer } = useAppNavigation();
  return <IconButton icon={Menu} label="Open menu" variant={variant} onPress={openDrawer} />;
}
