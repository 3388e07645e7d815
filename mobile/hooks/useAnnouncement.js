import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say the text when it appears, as a browser does for an alert. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
