import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `text`, after what it is saying now. */
export const announce = (text) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
