import { StyleSheet } from 'react-native';
import { colors, radii } from '../../constants/theme';

export const cardStyles = StyleSheet.create({
  card: {
    borderRadius: radii.CARD,
    borderWidth: 1,
    borderColor: colors.BORDER,
    backgroundColor: colors.SURFACE,
    overflow: 'hidden',
  },
  pressed: { opacity: 0.6 },
});
