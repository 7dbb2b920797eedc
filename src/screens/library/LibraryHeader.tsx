import { useNavigation } from '@react-navigation/native';
import Import from 'lucide-react-native/icons/import';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PlanBadge } from '../../components/access/PlanBadge';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { routeNames } from '../../constants/navigation';
import { colors, sizes } from '../../constants/theme';
import { AppLogo } from '../../components/common/AppLogo';
import { useLibraryLayout } from './useLibraryLayout';

interface LibraryHeaderProps {
  isImporting: boolean;
  onImport: () => void;
}

function ImportButton({
  isImporting,
  onImport,
}: LibraryHeaderProps): ReactElement {
  const { isWide } = useLibraryLayout();
  if (isWide) {
    return (
      <Button
        variant="plain"
        icon={Import}
        label="Import"
        isBusy={isImporting}
        onPress={onImport}
      />
    );
  }
  return isImporting ? (
    <ActivityIndicator
      aria-label="Importing"
      color={colors.PRIMARY}
      style={styles.spinner}
    />
  ) : (
    <IconButton icon={Import} label="Import" onPress={onImport} />
  );
}

export function LibraryHeader(props: LibraryHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { isWide, isCompact, screenMargin } = useLibraryLayout();
  return (
    <View
      style={[
        styles.header,
        !isCompact && styles.regularHeader,
        { paddingHorizontal: screenMargin },
      ]}
    >
      <AppLogo />
      <AppText
        variant="section"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.name}
      >
        Kithmap
      </AppText>
      {isWide && (
        <View>
          <PlanBadge />
        </View>
      )}
      <ImportButton {...props} />
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate(routeNames.SETTINGS)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 4 },
  regularHeader: { minHeight: 68, gap: 8 },
  name: { flex: 1, marginLeft: 4 },
  spinner: { width: sizes.TOUCH_TARGET },
});
