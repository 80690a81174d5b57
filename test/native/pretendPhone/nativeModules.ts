/** Stands in for the native half of React Native and of each library, with just enough to start the app. */

import { randomBytes } from 'node:crypto';

const WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };
const SAN_FRANCISCO = { latitude: 37.77, longitude: -122.42 };

const constants = values => ({ getConstants: () => values });

/** For C++ objects whose answers do not matter here: it counts as zero, and any call or unset property gives another. */
const hollow = () =>
  new Proxy(
    Object.assign(() => {}, { then: undefined, valueOf: () => 0 }),
    {
      get: (own, key) =>
        Object.hasOwn(own, key) || typeof key === 'symbol'
          ? own[key]
          : hollow(),
      apply: () => hollow(),
    },
  );

const asyncStorage = () => {
  const databases = {};
  const open = name => (databases[name] ??= new Map());
  return {
    getKeys: async name => [...open(name).keys()],
    getValues: async (name, keys) =>
      keys.map(key => ({ key, value: open(name).get(key) ?? null })),
    setValues: async (name, rows) =>
      rows.forEach(({ key, value }) => open(name).set(key, value)),
    removeValues: async (name, keys) =>
      keys.forEach(key => open(name).delete(key)),
  };
};

export const reactNativeModules = () => ({
  PlatformConstants: constants({
    Version: 36,
    osVersion: '26.0',
    reactNativeVersion: { major: 0, minor: 86 },
  }),
  DeviceInfo: constants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
  SourceCode: constants({ scriptURL: 'file:///app/main.jsbundle' }),
  AppState: constants({ initialAppState: 'active' }),
  IntentAndroid: { getInitialURL: async () => null },
  LinkingManager: { getInitialURL: async () => null },
  PermissionsAndroid: { checkPermission: async () => true },
  NativeMicrotasksCxx: { queueMicrotask },
  NativePerformanceCxx: { now: () => performance.now() },
  NativeDOMCxx: {
    linkRootNode: () => ({}),
    getBoundingClientRect: () => [0, 0, WINDOW.width, WINDOW.height],
    measureLayout: (_view, _parent, _failed, measured) =>
      measured(0, 0, WINDOW.width, WINDOW.height),
  },
});

export const libraryModules = global => {
  const installer = name => () => Boolean((global[name] = hollow()));
  return {
    RNAsyncStorage: asyncStorage(),
    RNEncryptedStorage: { getItem: async () => null },
    ReactNativeFs: {
      ...constants({ DocumentDirectoryPath: '/documents' }),
      exists: async () => false,
      readFile: async () => btoa('A packaged file'),
      readFileAssets: async () => btoa('A packaged file'),
    },
    RNGetRandomValues: {
      getRandomBase64: count => randomBytes(count).toString('base64'),
    },
    RNCNetInfo: { getCurrentState: async () => ({ isConnected: true }) },
    RNCGeolocation: {
      getCurrentPosition: (_, found) => found({ coords: SAN_FRANCISCO }),
    },
    RNCSafeAreaContext: constants({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, ...WINDOW },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      },
    }),
    NotifeeApiModule: {
      getNotificationSettings: async () => ({ authorizationStatus: 1 }),
    },
    RNBackgroundFetch: { status: async () => 2 },
    RNGestureHandlerModule: { installUIRuntimeBindings: () => true },
    WorkletsModule: { installTurboModule: installer('__workletsModuleProxy') },
    ReanimatedModule: {
      installTurboModule: installer('__reanimatedModuleProxy'),
    },
  };
};
