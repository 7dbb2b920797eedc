import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { colors } from '../../constants/theme';
import { useLibraryLayout } from './useLibraryLayout';

interface CreateButtonsProps {
  onCreate: () => void;
  onShowTemplates: () => void;
}

/** Above this text size, the two labels do not fit side by side on a phone. */
const MAX_LABELLED_FONT_SCALE = 1.15;

export function CreateButtons({
  onCreate,
  onShowTemplates,
}: CreateButtonsProps): ReactElement {
  const { fontScale, isWide } = useLibraryLayout();
  // Only in the bottom bar: in Yoga, a growing child stretches a content-sized row to all the available width.
  const canGrow = !isWide;
  return (
    <View style={styles.row}>
      {fontScale > MAX_LABELLED_FONT_SCALE ? (
        <IconButton
          icon={LayoutTemplate}
          label="Templates"
          color={colors.PRIMARY_TEXT}
          onPress={onShowTemplates}
        />
      ) : (
        <Button
          variant="tinted"
          label="Templates"
          onPress={onShowTemplates}
          style={[styles.templates, canGrow && styles.growingTemplates]}
        />
      )}
      <Button
        icon={Plus}
        label="New ecomap"
        onPress={onCreate}
        style={[styles.create, canGrow && styles.growingCreate]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  templates: { minHeight: 46 },
  growingTemplates: { flexGrow: 1 },
  create: { flexShrink: 1, minHeight: 46 },
  growingCreate: { flexGrow: 8 },
});
