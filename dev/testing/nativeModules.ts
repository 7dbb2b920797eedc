// Stand-ins for the native side of the app's and the libraries' modules, so
// that tests run the libraries' own JavaScript. Import it before an adapter.
import { NativeModules } from 'react-native';

function createEventEmitter() {
  const listeners = new Set<() => void>();
  const subscribe = (listener: () => void) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return Object.assign(subscribe, {
    emit: () => listeners.forEach(listener => listener()),
  });
}

function createMethods<Name extends string>(...names: Name[]) {
  const entries = names.map(name => [name, jest.fn()]);
  return Object.fromEntries(entries) as Record<Name, jest.Mock>;
}

export const nativeModules = {
  KithmapBilling: {
    ...createMethods(
      'startObserving',
      'getProducts',
      'getSubscriptions',
      'purchase',
      'syncPurchases',
    ),
    onSubscriptionsChanged: createEventEmitter(),
  },
  KithmapCloudDrive: {
    ...createMethods('startObserving', 'setDirectory'),
    onChanged: createEventEmitter(),
  },
  KithmapExternalFiles: {
    ...createMethods(
      'startObserving',
      'consumeUris',
      'getFileInfo',
      'copyFile',
      'releaseUri',
    ),
    onUrisReceived: createEventEmitter(),
  },
  KithmapLocalFiles: createMethods(
    'readText',
    'writeText',
    'syncFile',
    'excludeFromBackup',
    'getModificationTime',
  ),
  KithmapRegion: createMethods('getRegionCode'),
  ReactNativeFs: {
    ...createMethods(
      'mkdir',
      'moveFile',
      'readDir',
      'readFile',
      'readFileAssets',
      'stat',
      'writeFile',
    ),
    getConstants: () => ({
      CachesDirectoryPath: '/app/Caches',
      DocumentDirectoryPath: '/app/Documents',
      LibraryDirectoryPath: '/app/Library',
      MainBundlePath: '/bundle',
      FileTypeRegular: '0',
      FileTypeDirectory: '1',
    }),
  },
  RNBootSplash: createMethods('hide'),
  RNDocumentPicker: createMethods(
    'pick',
    'pickDirectory',
    'releaseSecureAccess',
  ),
  RNShare: {
    ...createMethods('open', 'isBase64File'),
    getConstants: () => ({}),
  },
  RNZipArchive: createMethods(
    'listContents',
    'unzip',
    'addListener',
    'removeListeners',
  ),
};

/** Returns a rejection as React Native delivers it from either platform. */
export function createNativeError(code: string, message = code): Error {
  return Object.assign(new Error(message), { code });
}

Object.assign(NativeModules, nativeModules);

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});
