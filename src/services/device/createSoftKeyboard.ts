import { Keyboard, Platform } from 'react-native';
import { ObservableValue } from '../../domain/ObservableValue';
import type { SoftKeyboard } from '../SoftKeyboard';

export function createSoftKeyboard(): SoftKeyboard {
  const height = new ObservableValue(0);
  // Android has no "will" events.
  const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
  Keyboard.addListener(`keyboard${phase}Show`, event =>
    height.setValue(event.endCoordinates.height),
  );
  Keyboard.addListener(`keyboard${phase}Hide`, () => height.setValue(0));
  return { height };
}
