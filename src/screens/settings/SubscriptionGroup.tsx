import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { NoticeCard } from '../../components/access/NoticeCard';
import { useBillingRequests } from '../../components/access/useBillingRequests';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function SubscriptionGroup(): ReactElement {
  const { billing } = useServices();
  const showToast = useShowToast();
  const { isBusy, notice, restorePurchases } = useBillingRequests();

  function openManagement(): void {
    billing
      .openSubscriptionManagement()
      .catch(() =>
        showToast(
          `Couldn't open ${billing.storeName}. Open it yourself and go to Subscriptions.`,
        ),
      );
  }

  return (
    <SettingsGroup title="Subscription">
      <SettingsRow
        label="Restore purchases"
        icon={RotateCcw}
        isBusy={isBusy}
        onPress={restorePurchases}
      />
      {notice && <NoticeCard notice={notice} />}
      <SettingsRow
        label="Manage subscription"
        icon={ExternalLink}
        onPress={openManagement}
      />
    </SettingsGroup>
  );
}
