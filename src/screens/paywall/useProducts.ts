import { useEffect, useState } from 'react';
import { getErrorCode } from '../../components/access/billingNotices';
import { useServices } from '../../contexts/ServicesContext';
import type { Product } from '../../services/Billing';
import { awaitWithTimeout } from '../../storage/entitlement/billingTimeout';

export type ProductsStatus = 'loading' | 'timeout' | 'unreachable' | 'failed';

type ProductsState =
  | { status: ProductsStatus }
  | { status: 'ready'; products: Product[] };

/** Products that arrive after the timeout replace its message. */
export function useProducts(): ProductsState & { reloadProducts: () => void } {
  const { billing } = useServices();
  const [state, setState] = useState<ProductsState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isLatestAttempt = true;
    function updateState(nextState: ProductsState): void {
      if (isLatestAttempt) {
        setState(nextState);
      }
    }

    awaitWithTimeout(billing.getProducts(), () =>
      updateState({ status: 'timeout' }),
    ).then(
      products => updateState({ status: 'ready', products }),
      error =>
        updateState({
          status:
            getErrorCode(error) === 'unreachable' ? 'unreachable' : 'failed',
        }),
    );
    return () => {
      isLatestAttempt = false;
    };
  }, [billing, attemptCount]);

  function reloadProducts(): void {
    setState({ status: 'loading' });
    setAttemptCount(count => count + 1);
  }

  return { ...state, reloadProducts };
}
