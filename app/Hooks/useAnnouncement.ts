import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` on a phone. In a browser, the element's alert role does that. */
export function useAnnouncement(text: string): void {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
}
