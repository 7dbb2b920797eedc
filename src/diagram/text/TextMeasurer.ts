import type { FontWeight } from '../../constants/theme';

export interface Font {
  fontSize: number;
  fontWeight: FontWeight;
}

export interface TextMeasurer {
  /** Returns the advance width of one line. It is proportional to fontSize. */
  measureWidth(text: string, fontSize: number, fontWeight: FontWeight): number;
}
