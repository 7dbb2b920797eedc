import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import type { LegalSection } from '../../constants/legal';
import { colors } from '../../constants/theme';

export function LegalSections({
  sections,
}: {
  sections: LegalSection[];
}): ReactElement {
  return (
    <View style={styles.sections}>
      {sections.map(({ title, text }) => (
        <View key={title} style={styles.section}>
          <AppText role="heading" variant="header">
            {title}
          </AppText>
          <AppText selectable variant="lead" color={colors.TEXT_SECONDARY}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { paddingVertical: 8, gap: 20 },
  section: { gap: 4 },
});
