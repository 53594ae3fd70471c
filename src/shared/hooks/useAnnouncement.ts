import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads each new `message` aloud. iOS has no live regions, so `role="alert"` is not sufficient. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
