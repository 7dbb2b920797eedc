import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { categoryColors, colors, radii } from '../../../constants/theme';
import type { Category } from '../../../domain/ecomap';
import { CATEGORY_NAMES } from '../../../domain/vocabulary';
import { CategoryIcon } from './CategoryIcon';

/** The alpha byte of the icon's backdrop: 14%. */
const TINT_ALPHA = '24';
const ZERO_WIDTH_SPACE = '\u200B';

export function CategoryTile({
  category,
  isCompact,
  onPress,
}: {
  category: Category;
  isCompact: boolean;
  onPress: () => void;
}): ReactElement {
  const label = category === 'custom' ? 'Custom…' : CATEGORY_NAMES[category];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        isCompact && styles.compact,
        pressed && styles.pressed,
      ]}
    >
      <View
        style={[
          styles.iconBackdrop,
          { backgroundColor: categoryColors[category] + TINT_ALPHA },
        ]}
      >
        <CategoryIcon category={category} />
      </View>
      <AppText
        variant="captionStrong"
        color={colors.TEXT_SECONDARY}
        style={styles.label}
      >
        {label.replace('/', `/${ZERO_WIDTH_SPACE}`)}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingHorizontal: 2,
    paddingVertical: 12,
    borderRadius: radii.CHIP,
    borderWidth: 1,
    borderColor: colors.BORDER,
    alignItems: 'center',
    gap: 8,
  },
  compact: { paddingVertical: 6, gap: 4 },
  pressed: { backgroundColor: colors.BACKGROUND },
  iconBackdrop: {
    width: 40,
    height: 40,
    borderRadius: radii.PILL,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { maxWidth: '100%', textAlign: 'center' },
});
