import type { KeyboardEvent } from 'react-native';
import { Dimensions, Keyboard, Platform } from 'react-native';
import { ObservableValue } from '../../domain/ObservableValue';
import type { SoftKeyboard } from '../SoftKeyboard';

function getCoveredHeight({ endCoordinates }: KeyboardEvent): number {
  const { height, screenY } = endCoordinates;
  // On iOS screenY is relative to the window, which in Slide Over and Stage
  // Manager ends above the screen's bottom edge.
  const coveredHeight =
    Platform.OS === 'ios'
      ? Math.min(height, Dimensions.get('window').height - screenY)
      : height;
  // Android reports a negative height for a floating keyboard.
  return Math.max(coveredHeight, 0);
}

/** iOS reports a floating, undocked or split keyboard as hidden. */
export function createSoftKeyboard(): SoftKeyboard {
  const height = new ObservableValue(0);
  const updateHeight = (event: KeyboardEvent): void =>
    height.setValue(getCoveredHeight(event));
  // Android has no "will" events. During a rotation on iOS, the window's size
  // may be current only at keyboardDidShow.
  Keyboard.addListener('keyboardWillShow', updateHeight);
  Keyboard.addListener('keyboardDidShow', updateHeight);
  Keyboard.addListener(
    Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide',
    () => height.setValue(0),
  );
  return { height };
}
