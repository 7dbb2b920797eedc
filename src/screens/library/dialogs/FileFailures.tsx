import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { DialogContent } from '../../../components/common/DialogContent';
import { colors } from '../../../constants/theme';
import { useSettings } from '../../../contexts/AppStateContext';
import { MAP_FILE_ERROR_TITLE } from '../../../domain/MapFileError';
import { formatCount } from '../../../domain/text';
import type { FileFailure } from '../import/openFiles';

interface FileFailuresProps {
  failures: FileFailure[];
  /** How many of the files that arrived with the failed ones were imported. */
  importedCount: number;
  onClose: () => void;
}

export function FileFailures({
  failures,
  importedCount,
  onClose,
}: FileFailuresProps): ReactElement {
  const { hideLibraryDetails } = useSettings();
  return (
    <DialogContent
      title={
        failures.length === 1
          ? MAP_FILE_ERROR_TITLE
          : "These files can't be opened"
      }
      actions={[{ label: 'OK', onPress: onClose }]}
    >
      {failures.map(({ fileName, message }, index) => (
        <View key={index} style={styles.failure}>
          <AppText color={colors.TEXT_SECONDARY}>{message}</AppText>
          {!hideLibraryDetails && Boolean(fileName) && (
            <AppText variant="caption" color={colors.TEXT_MUTED}>
              {fileName}
            </AppText>
          )}
        </View>
      ))}
      {importedCount > 0 && (
        <AppText variant="bodyStrong">
          Imported {formatCount(importedCount, 'other ecomap')}.
        </AppText>
      )}
    </DialogContent>
  );
}

const styles = StyleSheet.create({
  failure: { gap: 4 },
});
