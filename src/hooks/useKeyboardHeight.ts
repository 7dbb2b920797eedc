import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const IS_IOS = Platform.OS === 'ios';

/** Returns how far the keyboard reaches up from the window's bottom edge, or 0. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  const safeArea = useSafeAreaInsets();

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(
        IS_IOS ? 'keyboardWillShow' : 'keyboardDidShow',
        event => setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(
        IS_IOS ? 'keyboardWillHide' : 'keyboardDidHide',
        () => setHeight(0),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // Android reports the height without the navigation bar below the keyboard.
  return height === 0 || IS_IOS ? height : height + safeArea.bottom;
}
