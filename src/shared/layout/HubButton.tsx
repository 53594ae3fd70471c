import { useNavigationState, useRoute } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';

import { IconButton } from '../components/IconButton';
import { useAppNavigation } from '../state/appContext';

/** The stack index after the world list, the hub, an entry list and one detail screen. */
const MIN_STACK_INDEX = 4;

/** Returns to the hub from a chain of links. Renders nothing where Back is sufficient. */
export function HubButton(): ReactElement | null {
  const { popToTab } = useAppNavigation();
  const { key } = useRoute();
  const stackIndex = useNavigationState(({ routes }) =>
    routes.findIndex((route) => route.key === key),
  );
  if (stackIndex < MIN_STACK_INDEX) {
    return null;
  }
  return (
    <IconButton
      icon={House}
      label="Go to overview"
      onPress={() => popToTab({ screen: 'Overview' })}
    />
  );
}
