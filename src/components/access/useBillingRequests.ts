import { useRef, useState } from 'react';
import { useAccessStore } from '../../contexts/AccessContext';
import { useServices } from '../../contexts/ServicesContext';
import type { PlanId } from '../../domain/entitlement';
import { awaitWithTimeout } from '../../storage/entitlement/billingTimeout';
import {
  createErrorNotice,
  createPurchaseNotice,
  createRestoreNotice,
  createTimeoutNotice,
  getErrorCode,
  type BillingNotice,
  type BillingRequest,
} from './billingNotices';

interface RequestState {
  /** The latest request, also after it has settled. */
  request: BillingRequest | null;
  isBusy: boolean;
  notice: BillingNotice | null;
}

interface BillingRequests extends RequestState {
  purchasePlan: (planId: PlanId) => Promise<void>;
  restorePurchases: () => Promise<void>;
}

/**
 * The timeout only frees the buttons. The user may still be on the store's
 * payment sheet, so the request continues and its result applies.
 */
export function useBillingRequests(): BillingRequests {
  const store = useAccessStore();
  const { storeName } = useServices().billing;
  const [state, setState] = useState<RequestState>({
    request: null,
    isBusy: false,
    notice: null,
  });
  const latestRequestId = useRef(0);

  async function trackRequest(
    request: BillingRequest,
    result: Promise<BillingNotice | null>,
  ): Promise<void> {
    latestRequestId.current += 1;
    const requestId = latestRequestId.current;
    function showNotice(notice: BillingNotice | null): void {
      if (requestId === latestRequestId.current) {
        setState({ request, isBusy: false, notice });
      }
    }

    setState({ request, isBusy: true, notice: null });
    try {
      showNotice(
        await awaitWithTimeout(result, () =>
          showNotice(createTimeoutNotice(storeName)),
        ),
      );
    } catch (error) {
      showNotice(createErrorNotice(request, getErrorCode(error), storeName));
    }
  }

  return {
    ...state,
    purchasePlan: planId =>
      trackRequest(
        planId,
        store
          .purchasePlan(planId)
          .then(result => createPurchaseNotice(planId, result, storeName)),
      ),
    restorePurchases: () =>
      trackRequest(
        'restore',
        store
          .restorePurchases()
          .then(result => createRestoreNotice(result, storeName)),
      ),
  };
}
