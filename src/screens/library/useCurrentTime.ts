import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useReducer } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { MINUTE_MS } from './formatRelativeTime';

/** Returns the time, and renders again on focus and each minute until the screen loses it. */
export function useCurrentTime(): number {
  const { clock } = useServices();
  const [, forceRender] = useReducer((count: number) => count + 1, 0);
  useFocusEffect(
    useCallback(() => {
      forceRender();
      const interval = setInterval(forceRender, MINUTE_MS);
      return () => clearInterval(interval);
    }, []),
  );
  return clock.getTime();
}
