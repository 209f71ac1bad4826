import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const TYPING_PAUSE_MS = 800;

/** Has a screen reader speak `message` once it has stopped changing, so that it does not interrupt typing. */
export function useDelayedAnnouncement(message: string | null) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (message === null || !isFocused) return;
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(message), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [message, isFocused]);
}
