import type { ReactElement } from 'react';
import { routeNames } from '../../constants/navigation';
import type { ScreenProps } from '../../types/navigation';
import { ExportGroup } from './ExportGroup';
import { PlanSummary } from './PlanSummary';
import { SettingsGroup } from './SettingsGroup';
import { SettingsPage } from './SettingsPage';
import { SettingsRow } from './SettingsRow';
import { StorageGroup } from './StorageGroup';
import { SubscriptionGroup } from './SubscriptionGroup';

export function SettingsScreen({
  navigation,
}: ScreenProps<typeof routeNames.SETTINGS>): ReactElement {
  return (
    <SettingsPage title="Settings">
      <PlanSummary />
      <StorageGroup />
      <ExportGroup />
      <SubscriptionGroup />
      <SettingsGroup title="Kithmap">
        <SettingsRow
          label="About and privacy"
          onPress={() => navigation.navigate(routeNames.ABOUT)}
        />
      </SettingsGroup>
    </SettingsPage>
  );
}
