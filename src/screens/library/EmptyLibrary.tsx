import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ShapesView } from '../../components/common/ShapesView';
import { colors } from '../../constants/theme';
import { cardStyles } from './cardStyles';
import { createWelcomeShapes, ILLUSTRATION_BOUNDS } from './illustrations';
import { useLibraryLayout } from './useLibraryLayout';

const WELCOME_SHAPES = createWelcomeShapes();

export function EmptyLibrary({
  onCreate,
}: {
  onCreate: () => void;
}): ReactElement {
  const { isWide, isCompact } = useLibraryLayout();
  const illustrationSize = isCompact ? 200 : 320;
  const textStyle = !isWide && styles.centered;
  return (
    <View style={[cardStyles.card, styles.card, isWide && styles.wideCard]}>
      <ShapesView
        shapes={WELCOME_SHAPES}
        bounds={ILLUSTRATION_BOUNDS}
        width={illustrationSize}
        height={illustrationSize}
      />
      <View style={isWide ? styles.wideText : styles.text}>
        <AppText
          role="heading"
          variant={isCompact ? 'section' : 'hero'}
          style={textStyle}
        >
          See the support around a person
        </AppText>
        <AppText
          variant={isCompact ? 'body' : 'lead'}
          color={colors.TEXT_MUTED}
          style={textStyle}
        >
          Put a person or family in the centre, add the people and services in
          their life, and show how each tie feels. No account needed.
        </AppText>
        <Button
          icon={Plus}
          label="Create your first ecomap"
          onPress={onCreate}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginBottom: 16,
    paddingVertical: 20,
    paddingHorizontal: 12,
    gap: 16,
    alignItems: 'center',
  },
  wideCard: {
    paddingVertical: 24,
    paddingHorizontal: 24,
    gap: 32,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
  },
  text: { width: '100%', maxWidth: 400, gap: 8 },
  wideText: { flex: 1, maxWidth: 520, gap: 8, alignItems: 'flex-start' },
  centered: { textAlign: 'center' },
  button: { marginTop: 12, minHeight: 48, maxWidth: '100%' },
});
