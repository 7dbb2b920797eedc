import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';

interface CreateButtonsProps {
  onCreate: () => void;
  onShowTemplates: () => void;
}

export function CreateButtons({
  onCreate,
  onShowTemplates,
}: CreateButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button
        variant="tinted"
        label="Templates"
        onPress={onShowTemplates}
        style={styles.templates}
      />
      <Button
        icon={Plus}
        label="New ecomap"
        onPress={onCreate}
        style={styles.create}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  templates: { flexGrow: 1, minHeight: 46 },
  create: { flexGrow: 8, minHeight: 46 },
});
