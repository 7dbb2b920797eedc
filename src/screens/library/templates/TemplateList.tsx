import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { DialogContent } from '../../../components/common/DialogContent';
import { colors } from '../../../constants/theme';
import { BUNDLED_TEMPLATES } from '../../../domain/bundledTemplates';
import type { Template } from '../../../domain/templates';
import { TemplateButton } from './TemplateButton';
import { TemplatePreview } from './TemplatePreview';

interface TemplateListProps {
  onSelect: (template: Template) => void;
  onClose: () => void;
}

export function TemplateList({
  onSelect,
  onClose,
}: TemplateListProps): ReactElement {
  return (
    <DialogContent
      title="Templates"
      message="Each one sets out the usual systems. You rename them and draw the connections."
      actions={[{ label: 'Close', variant: 'neutral', onPress: onClose }]}
    >
      <View style={styles.list}>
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
      </View>
    </DialogContent>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  row: { padding: 8, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, paddingVertical: 4, gap: 4 },
  // Clears the lock badge.
  name: { marginRight: 28 },
});
