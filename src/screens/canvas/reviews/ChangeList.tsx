import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { colors } from '../../../constants/theme';
import { createChangeSample } from '../../../diagram/comparisonMarks';
import type { Change } from '../../../domain/comparison';
import { formatLongDate } from '../../../domain/dates';
import { PanelContent } from '../panels/PanelContent';
import { SampleView } from '../panels/SampleView';

/** A comparison in words. Each row repeats the mark that the diagram shows. */
export function ChangeList({
  date,
  changes,
}: {
  date: string;
  changes: Change[];
}): ReactElement {
  return (
    <PanelContent title={`Changes since ${formatLongDate(date)}`}>
      {changes.length === 0 && (
        <AppText color={colors.TEXT_MUTED}>
          No system, connection or note has changed.
        </AppText>
      )}
      {changes.map(({ kind, target, id, description }) => (
        <View key={[kind, target, id].join()} style={styles.row}>
          <SampleView shapes={createChangeSample(kind)} />
          <AppText style={styles.description}>{description}</AppText>
        </View>
      ))}
    </PanelContent>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  description: { flex: 1, minWidth: 0 },
});
