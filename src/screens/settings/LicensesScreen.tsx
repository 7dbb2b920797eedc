import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import licenses from '../../assets/licenses.json';
import { AppText } from '../../components/common/AppText';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { colors, radii } from '../../constants/theme';
import { usePageContentStyle } from './SettingsPage';
import { SettingsRow } from './SettingsRow';

type LicenseEntry = (typeof licenses.entries)[number];

function LicenseRow({ entry }: { entry: LicenseEntry }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={styles.row}>
      <SettingsRow
        label={entry.name}
        description={entry.license}
        icon={isExpanded ? ChevronUp : ChevronDown}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.text}>
          {entry.paragraphIndexes.map((paragraphIndex, position) => (
            <AppText key={position} selectable color={colors.TEXT_SECONDARY}>
              {licenses.paragraphs[paragraphIndex]}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

export function LicensesScreen(): ReactElement {
  return (
    <ScreenFrame header="Licences">
      <FlatList
        data={licenses.entries}
        keyExtractor={entry => entry.name}
        renderItem={({ item }) => <LicenseRow entry={item} />}
        initialNumToRender={20}
        contentContainerStyle={usePageContentStyle()}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderBottomColor: colors.BORDER },
  text: {
    marginBottom: 12,
    padding: 16,
    gap: 12,
    borderRadius: radii.CARD,
    backgroundColor: colors.BACKGROUND,
  },
});
