import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

export function announceText(text: string): void {
  // Without `queue`, VoiceOver reads only the last of several announcements.
  if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  else AccessibilityInfo.announceForAccessibility(text);
}

/**
 * Has a screen reader read `parts` when they appear and when they change. Empty parts are skipped.
 * `aria-live` is no substitute: it does nothing on iOS or on `Text`.
 */
export function useAnnouncement(...parts: (string | null | undefined | false)[]): void {
  const text = parts.filter(Boolean).join("\n");

  useEffect(() => {
    if (text) announceText(text);
  }, [text]);
}
