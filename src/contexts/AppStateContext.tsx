import { Skia } from '@shopify/react-native-skia';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { createGraphics, type Graphics } from '../diagram/skia/graphics';
import { renderThumbnail } from '../diagram/skia/renderPng';
import { useObservable } from '../hooks/useObservable';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Services } from '../services/Services';
import { createMapLibrary } from '../storage/createMapLibrary';
import type { LibraryState, MapLibrary } from '../storage/MapLibrary';
import { SettingsStore, type Settings } from '../storage/SettingsStore';
import { useServices } from './ServicesContext';

interface AppStores {
  graphics: Graphics;
  library: MapLibrary;
  settingsStore: SettingsStore;
}

const AppStateContext = createContext<AppStores | null>(null);

async function loadAppStores(services: Services): Promise<AppStores> {
  const settingsStore = new SettingsStore(services.keyValueStore);
  const [fontFiles] = await Promise.all([
    services.fontLoader.loadFonts(),
    settingsStore.load(),
  ]);
  const graphics = createGraphics(Skia, fontFiles);
  const library = createMapLibrary({
    services,
    settingsStore,
    renderThumbnail: map => renderThumbnail(map, graphics),
  });
  return { graphics, library, settingsStore };
}

/**
 * Android mounts App again when it recreates the activity, while the earlier
 * library may still be saving. Two libraries must never share the files.
 */
const storesByServices = new WeakMap<Services, AppStores>();

async function getAppStores(services: Services): Promise<AppStores> {
  const stores =
    storesByServices.get(services) ?? (await loadAppStores(services));
  storesByServices.set(services, stores);
  return stores;
}

/** Renders its children once the fonts and settings are loaded. */
export function AppStateProvider({
  children,
}: PropsWithChildren): ReactElement | null {
  const services = useServices();
  const [result, setResult] = useState<
    { stores: AppStores } | { error: unknown }
  >();

  useEffect(() => {
    getAppStores(services).then(
      stores => setResult({ stores }),
      error => setResult({ error }),
    );
  }, [services]);

  if (result && 'error' in result) {
    throw result.error;
  }
  return result ? (
    <AppStateContext value={result.stores}>{children}</AppStateContext>
  ) : null;
}

export function useGraphics(): Graphics {
  return useRequiredContext(AppStateContext).graphics;
}

export function useLibrary(): MapLibrary {
  return useRequiredContext(AppStateContext).library;
}

export function useLibraryState(): LibraryState {
  return useObservable(useLibrary().state);
}

export function useSettingsStore(): SettingsStore {
  return useRequiredContext(AppStateContext).settingsStore;
}

export function useSettings(): Settings {
  return useObservable(useSettingsStore());
}
