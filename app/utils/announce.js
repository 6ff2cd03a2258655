import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `text`, after what it is saying now. */
export const announce = (text) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });

/** For text that is on screen as an alert or a live region, which iOS does not read out by itself. */
export const announceShown = announce;
