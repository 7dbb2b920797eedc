import { useState, type ReactElement } from 'react';
import { useAccessStore } from '../../contexts/AccessContext';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { Button, type ButtonProps } from '../common/Button';

/** Asks the store to confirm the cached plan. */
export function ReconnectButton(
  props: Pick<ButtonProps, 'label' | 'variant' | 'style'>,
): ReactElement {
  const store = useAccessStore();
  const { billing } = useServices();
  const showToast = useShowToast();
  const [isVerifying, setIsVerifying] = useState(false);

  async function verifyPlan(): Promise<void> {
    setIsVerifying(true);
    const isVerified = await store.verifyEntitlement();
    setIsVerifying(false);
    if (!isVerified) {
      showToast(
        `${billing.storeName} can't be reached. Check your internet connection.`,
      );
    }
  }

  return <Button {...props} isBusy={isVerifying} onPress={verifyPlan} />;
}
