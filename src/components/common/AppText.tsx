import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, fontNames } from '../../constants/theme';

export type TextVariant = keyof typeof textStyles;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
}

export const MAX_FONT_SCALE = 2;
/** For text that shares a bar or covers the map. */
export const MAX_COMPACT_FONT_SCALE = 1.5;
/** Large headings grow less than body text, as the platforms' own do. */
const MAX_HEADING_FONT_SCALE = 1.7;

export function AppText({
  variant = 'body',
  color = colors.TEXT,
  style,
  ...props
}: AppTextProps): ReactElement {
  const isLarge = variant === 'section' || variant === 'hero';
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE}
      style={[textStyles[variant], { color }, style]}
      {...props}
    />
  );
}

const textStyles = StyleSheet.create({
  caption: { fontFamily: fontNames[500], fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontNames[600], fontSize: 12, lineHeight: 16 },
  body: { fontFamily: fontNames[400], fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: fontNames[600], fontSize: 14, lineHeight: 20 },
  lead: { fontFamily: fontNames[400], fontSize: 16, lineHeight: 24 },
  row: { fontFamily: fontNames[500], fontSize: 16, lineHeight: 22 },
  header: { fontFamily: fontNames[600], fontSize: 16, lineHeight: 22 },
  section: { fontFamily: fontNames[600], fontSize: 20, lineHeight: 28 },
  hero: { fontFamily: fontNames[600], fontSize: 28, lineHeight: 36 },
});
