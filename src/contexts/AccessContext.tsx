import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';
import type { Access } from '../domain/access';
import { useObservable } from '../hooks/useObservable';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { AccessStore } from '../storage/entitlement/AccessStore';
import { readEntitlementCache } from '../storage/entitlement/entitlementCache';
import { useLibrary } from './AppStateContext';
import { useServices } from './ServicesContext';

const AccessContext = createContext<AccessStore | null>(null);

/** Renders its children once the cache is read. It never waits for the store. */
export function AccessProvider({
  children,
}: PropsWithChildren): ReactElement | null {
  const services = useServices();
  const library = useLibrary();
  const [store, setStore] = useState<AccessStore>();

  useEffect(() => {
    readEntitlementCache(services.keyValueStore, services.clock.getTime()).then(
      cache => setStore(new AccessStore(services, library.state, cache)),
    );
  }, [services, library]);

  useEffect(() => {
    if (!store) {
      return undefined;
    }
    const stopUpdates = store.startUpdates();
    const subscription = AppState.addEventListener('change', status =>
      status === 'active' ? store.verifyEntitlement() : store.saveCache(),
    );
    return () => {
      stopUpdates();
      subscription.remove();
    };
  }, [store]);

  return store ? <AccessContext value={store}>{children}</AccessContext> : null;
}

export function useAccessStore(): AccessStore {
  return useRequiredContext(AccessContext);
}

export function useAccess(): Access {
  return useObservable(useAccessStore().access);
}
