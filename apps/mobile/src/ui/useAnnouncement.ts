import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has screen readers say `text` when it appears or changes. `aria-live` works only on Android. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
