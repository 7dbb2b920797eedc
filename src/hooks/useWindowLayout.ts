import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/theme';

export interface WindowLayout {
  width: number;
  height: number;
  /** The tablet layout applies. */
  isWide: boolean;
  screenMargin: number;
  fontScale: number;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width >= sizes.WIDE_WINDOW;
  return { width, height, isWide, screenMargin: isWide ? 32 : 16, fontScale };
}
