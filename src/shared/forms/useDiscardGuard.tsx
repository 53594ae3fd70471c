import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { DiscardDialog } from '../overlay/DiscardDialog';
import { useOverlay } from '../overlay/useOverlay';

/**
 * While `isDirty`, asks before Cancel, Android back or the iOS swipe removes the screen. Returns
 * `allowRemoval`, which the form calls after a save and before it navigates.
 */
export function useDiscardGuard(isDirty: boolean, onDiscard?: () => Promise<void>): () => void {
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const isRemovalAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isRemovalAllowedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    const discardChanges = async (): Promise<void> => {
      await onDiscard?.();
      navigation.dispatch(data.action);
    };
    showOverlay(<DiscardDialog onDiscard={discardChanges} />);
  });

  return () => {
    isRemovalAllowedRef.current = true;
  };
}
