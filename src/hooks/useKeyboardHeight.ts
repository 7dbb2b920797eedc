import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../contexts/ServicesContext';
import { useObservable } from './useObservable';

/** Returns how far the keyboard reaches up from the window's bottom edge, or 0. */
export function useKeyboardHeight(): number {
  const height = useObservable(useServices().softKeyboard.height);
  const safeArea = useSafeAreaInsets();
  return height > 0 && Platform.OS === 'android'
    ? height + safeArea.bottom
    : height;
}
