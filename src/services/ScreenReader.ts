import type { View } from 'react-native';

export interface ScreenReader {
  /** Moves the screen reader's cursor, if one is running. */
  focusView(view: View): void;
}
