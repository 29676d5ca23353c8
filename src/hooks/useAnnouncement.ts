import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has VoiceOver or TalkBack speak `text` when it changes. On the web, the caller's `status`, `alert`
 * or `log` role does that. `aria-live` is no substitute: iOS ignores it, and Android flattens a
 * layout-only view together with its live region.
 */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text && Platform.OS !== 'web') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text]);
}
