import { AccessibilityInfo } from 'react-native';

/** Tells a screen reader of something that appeared away from its focus. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
