import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from '../ScreenReader';

export function createScreenReader(): ScreenReader {
  return {
    focusView: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
