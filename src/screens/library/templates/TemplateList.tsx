import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { DialogContent } from '../../../components/common/DialogContent';
import { Grid } from '../../../components/common/Grid';
import { colors } from '../../../constants/theme';
import { BUNDLED_TEMPLATES } from '../../../domain/bundledTemplates';
import type { Template } from '../../../domain/templates';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { TemplateButton } from './TemplateButton';
import { TemplatePreview } from './TemplatePreview';

interface TemplateListProps {
  onSelect: (template: Template) => void;
  onClose: () => void;
}

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

export function TemplateList({
  onSelect,
  onClose,
}: TemplateListProps): ReactElement {
  const { isWide, fontScale } = useWindowLayout();
  return (
    <DialogContent
      title="Templates"
      message="Each one sets out the usual systems. You rename them and draw the connections."
      closeAction={{ onPress: onClose }}
    >
      <Grid
        columnCount={isWide && fontScale <= MAX_TWO_COLUMN_FONT_SCALE ? 2 : 1}
        gap={8}
      >
        {BUNDLED_TEMPLATES.map(template => (
          <TemplateButton
            key={template.id}
            template={template}
            onSelect={onSelect}
            style={styles.row}
          >
            <TemplatePreview template={template} size={72} />
            <View style={styles.text}>
              <AppText variant="bodyStrong" style={styles.name}>
                {template.name}
              </AppText>
              <AppText variant="caption" color={colors.TEXT_MUTED}>
                {template.description}
              </AppText>
            </View>
          </TemplateButton>
        ))}
      </Grid>
    </DialogContent>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    padding: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: { flex: 1, paddingVertical: 4, gap: 4 },
  // Clears the lock badge.
  name: { marginRight: 28 },
});
