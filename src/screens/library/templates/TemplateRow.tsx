import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { colors } from '../../../constants/theme';
import { BUNDLED_TEMPLATES } from '../../../domain/bundledTemplates';
import type { Template } from '../../../domain/templates';
import { formatCount } from '../../../domain/text';
import { useLibraryLayout } from '../useLibraryLayout';
import { TemplateButton } from './TemplateButton';
import { TemplatePreview } from './TemplatePreview';

interface TemplateRowProps {
  onSelect: (template: Template) => void;
  onShowAll: () => void;
}

const COMPACT = { minCardWidth: 152, previewSize: 100 };
const REGULAR = { minCardWidth: 196, previewSize: 120 };

export function TemplateRow({
  onSelect,
  onShowAll,
}: TemplateRowProps): ReactElement {
  const { isCompact, fontScale, gap, screenMargin, width } = useLibraryLayout();
  const { minCardWidth, previewSize } = isCompact ? COMPACT : REGULAR;
  const cardWidth = minCardWidth * Math.sqrt(fontScale);
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText role="heading" variant="section" style={styles.title}>
          Start from a template
        </AppText>
        <Button
          variant="link"
          label="See all"
          accessibilityLabel="See all templates"
          onPress={onShowAll}
        />
      </View>
      <FlatList
        horizontal
        data={BUNDLED_TEMPLATES}
        initialNumToRender={Math.ceil(width / cardWidth)}
        showsHorizontalScrollIndicator={false}
        // The row scrolls to the window's edges, through the screen margins.
        style={{ marginHorizontal: -screenMargin }}
        contentContainerStyle={{ paddingHorizontal: screenMargin, gap }}
        renderItem={({ item }) => (
          <TemplateButton
            template={item}
            onSelect={onSelect}
            style={[styles.card, { width: cardWidth }]}
          >
            <View style={styles.preview}>
              <TemplatePreview template={item} size={previewSize} />
            </View>
            <AppText variant="bodyStrong">{item.name}</AppText>
            <AppText variant="caption" color={colors.TEXT_MUTED}>
              {formatCount(item.nodes.length, 'system')}
            </AppText>
          </TemplateButton>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 4, gap: 4 },
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  card: { padding: 12 },
  preview: { alignItems: 'center', marginBottom: 8 },
});
