import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from '../ScreenReader';

export const screenReader: ScreenReader = {
  focusView: view => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
