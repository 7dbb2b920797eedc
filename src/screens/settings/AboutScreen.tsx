import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import packageJson from '../../../package.json';
import { AppLogo } from '../../components/common/AppLogo';
import { AppText } from '../../components/common/AppText';
import { PRIVACY_STATEMENT } from '../../constants/legal';
import { routeNames } from '../../constants/navigation';
import { colors, radii } from '../../constants/theme';
import type { ScreenProps } from '../../types/navigation';
import { LegalSections } from './LegalSections';
import { SettingsGroup } from './SettingsGroup';
import { SettingsPage } from './SettingsPage';
import { SettingsRow } from './SettingsRow';

export function AboutScreen({
  navigation,
}: ScreenProps<typeof routeNames.ABOUT>): ReactElement {
  return (
    <SettingsPage title="About">
      <View style={styles.card}>
        <AppLogo />
        <AppText variant="hero">Kithmap</AppText>
        <AppText color={colors.TEXT_SECONDARY} style={styles.tagline}>
          Ecomaps of the people and services around a person or family.
        </AppText>
        <AppText selectable variant="caption" color={colors.TEXT_MUTED}>
          {`Version ${packageJson.version}`}
        </AppText>
      </View>
      <SettingsGroup title="Privacy">
        <LegalSections sections={PRIVACY_STATEMENT} />
      </SettingsGroup>
      <SettingsGroup title="Legal">
        <SettingsRow
          label="Terms of use"
          onPress={() => navigation.navigate(routeNames.TERMS)}
        />
        <SettingsRow
          label="Open-source licences"
          onPress={() => navigation.navigate(routeNames.LICENSES)}
        />
      </SettingsGroup>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 24,
    alignItems: 'center',
    gap: 4,
    borderRadius: radii.CARD,
    backgroundColor: colors.PRIMARY_TINT,
  },
  tagline: { textAlign: 'center' },
});
