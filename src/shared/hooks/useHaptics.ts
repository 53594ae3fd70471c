import type { HapticEvent } from '../../services/services';
import { usePreferences, useServices } from '../state/appContext';

export function useHaptics(): (event: HapticEvent) => void {
  const { playHaptic } = useServices();
  const isEnabled = usePreferences((preferences) => preferences.isHapticsEnabled);
  return (event) => {
    if (isEnabled) {
      playHaptic(event);
    }
  };
}
