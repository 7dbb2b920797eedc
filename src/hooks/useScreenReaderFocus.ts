import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useServices } from '../contexts/ServicesContext';

/** Moves the screen reader's cursor to the returned ref's view when the component mounts. */
export function useScreenReaderFocus(): RefObject<View | null> {
  const { screenReader } = useServices();
  const ref = useRef<View>(null);
  useEffect(() => {
    if (ref.current) {
      screenReader.focusView(ref.current);
    }
  }, [screenReader]);
  return ref;
}
