// Stand-ins for the native modules. SQLite is real, and so are the files that an export writes.
jest.setTimeout(300_000);

process.env.EXPO_PUBLIC_API_URL = 'https://api.invalid';

jest.mock('expo-sqlite', () => jest.requireActual('@/test/sqlite'));
jest.mock('expo-file-system', () => jest.requireActual('./files'));
jest.mock('expo-crypto', () => {
  const { randomUUID, getRandomValues } = jest.requireActual('node:crypto');
  return { randomUUID, getRandomValues };
});
// The phone presets resolve uuid to its ES module, which Jest does not transform.
jest.mock('uuid', () => {
  const { dirname, join } = jest.requireActual('node:path');
  return jest.requireActual(join(dirname(require.resolve('uuid/package.json')), 'dist/cjs'));
});
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(jest.requireActual('./files').printToFile),
  printAsync: jest.fn(async () => {}),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
// As in Expo Go, its native module is absent until a test provides it.
jest.mock('react-native-share', () => {
  const { open } = jest.requireActual('react-native').TurboModuleRegistry.getEnforcing('RNShare');
  return { __esModule: true, default: { open } };
});
jest.mock('expo-local-authentication', () => jest.requireActual('./screen-lock'));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
  useNetworkState: () => ({ isConnected: true }),
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    items,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));

// The preset's input lacks this method of a phone's.
jest.requireActual('react-native').TextInput.prototype.setSelection = jest.fn();

// Nothing is laid out here, so FlashList is told the size of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(72),
  };
});
