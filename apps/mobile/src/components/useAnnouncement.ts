import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` on VoiceOver and TalkBack. Browsers need a live region instead. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
