import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads a message aloud on phones. In a browser the alert or status role of its element does that. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
