import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` when it appears or changes. The `alert` role alone is silent on a phone. */
export function useAnnouncement(message: string) {
  useEffect(() => void AccessibilityInfo.announceForAccessibility(message), [message]);
}
